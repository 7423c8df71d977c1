import { Screen } from '../../components/frame/Screen';
import { Drawing } from '../../components/reference/Drawing';
import { FigureTable } from '../../components/reference/FigureTable';
import { ProContent } from '../../components/reference/ProContent';
import { Card, Section } from '../../components/ui/Card';
import { Columns, Stack } from '../../components/ui/Layout';
import { Disclaimer } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import rigging from '../../data/rigging.json';
import { formatNumber } from '../../domain/numbers/format';
import { tensionFactor } from '../../domain/rigging/slingTension';

const ANGLES = [90, 60, 45, 30];
const pounds = (tons: number) => formatNumber(tons * 2000);

const ANGLE_ROWS = ANGLES.map((angle) => [
  `${angle}°`,
  tensionFactor(angle).toFixed(3),
  (1 / tensionFactor(angle)).toFixed(3),
]);
const SLING_ROWS = rigging.slings.map(({ size, verticalTons, chokerTons, basketTons }) => [
  size,
  ...[verticalTons, chokerTons, basketTons].map(pounds),
]);
const SHACKLE_ROWS = rigging.shackles.map(({ size, pinIn, limitTons }) => [
  size,
  pinIn.toFixed(2),
  formatNumber(limitTons),
  pounds(limitTons),
]);

const Basis = ({ children }: { children: string }) => (
  <Text variant="small" tone="neutral">
    {children}
  </Text>
);

export function RiggingScreen() {
  return (
    <Screen title="Rigging reference">
      <Section title="Sling angle factors">
        <FigureTable
          label="Sling angle factors"
          headings={['Angle', 'Tension factor', 'Capacity factor']}
          rows={ANGLE_ROWS}
        />
        <Basis>
          Angles are from horizontal. Tension in each leg is the load ÷ carrying legs × tension
          factor.
        </Basis>
        <Columns>
          {ANGLES.map((angle) => (
            <Drawing key={angle} id={`sling-angle-${angle}`} />
          ))}
        </Columns>
      </Section>
      <Section title="Wire rope slings">
        <ProContent feature="riggingTables">
          <FigureTable
            label="Wire rope slings"
            headings={['Size\nin', 'Vertical\nlb', 'Choker\nlb', 'Basket\nlb']}
            rows={SLING_ROWS}
          />
        </ProContent>
        <Basis>
          Single leg, 6x19 or 6x37 class, EIPS, IWRC, mechanical splice, design factor 5. The
          sling’s tag governs.
        </Basis>
      </Section>
      <Section title="Shackles">
        <ProContent feature="riggingTables">
          <FigureTable
            label="Shackles"
            headings={['Bow\nin', 'Pin\nin', 'Limit\ntons', 'Limit\nlb']}
            rows={SHACKLE_ROWS}
          />
        </ProContent>
        <Basis>
          Working load limits of carbon steel screw-pin and bolt-type shackles, loaded in line, in
          short tons. The marking on the shackle governs.
        </Basis>
      </Section>
      <Section title="Hitch types">
        <ProContent feature="riggingTables">
          {rigging.hitches.map(({ drawing, name, effect, detail }) => (
            <Card key={drawing}>
              <Columns minWidth={110}>
                <Drawing id={drawing} />
                <Stack gap="xs">
                  <Text variant="heading">{name}</Text>
                  <Text variant="strong" tone="accent">
                    {effect}
                  </Text>
                </Stack>
              </Columns>
              <Text>{detail}</Text>
            </Card>
          ))}
        </ProContent>
      </Section>
      <Disclaimer />
    </Screen>
  );
}
