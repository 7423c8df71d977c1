import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { chartsOf, craneOf } from '../../data/fleet';
import { boomLengthsOf, type LoadChart } from '../../domain/lift/chart';
import { boomPosition } from '../../domain/lift/geometry';
import { ft } from '../../domain/numbers/format';
import { usePalette } from '../../theme/themed';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { LatticeBoom, TelescopicBoom } from './Boom';
import { CraneBody } from './CraneBody';
import { CRANE_SHAPES } from './craneShapes';

type Props = Pick<LoadChart, 'craneType' | 'support'> & {
  boomLengthFt: number;
  /** Null shows the crane with nothing on the hook. */
  radiusFt: number | null;
  height?: number;
};

const BEHIND_AXIS_FT = 25;
const CYLINDER_PIN_FT = 13;
const BELOW_GROUND = 16;
const NARROWEST_VIEW = 270;

/** Drawn in feet, so everything is to scale. Words stay outside: a captured SVG loses its font. */
export function SideView({ craneType, support, boomLengthFt, radiusFt, height = 220 }: Props) {
  const colors = usePalette();
  const crane = craneOf(craneType);
  const shape = CRANE_SHAPES[craneType];
  const { aheadFt, heightFt } = crane.boomFoot;
  const tipX = radiusFt ?? aheadFt + boomLengthFt / 2;
  const { angleDeg, tipHeightFt: tipY } = boomPosition(crane, boomLengthFt, tipX);

  const widthFt = BEHIND_AXIS_FT + Math.max(tipX + 5, BEHIND_AXIS_FT);
  const point = Math.max((tipY + 4) / (height - BELOW_GROUND), widthFt / NARROWEST_VIEW);
  const hookY = radiusFt === null ? tipY - 8 : Math.min(tipY - 5, 17);
  const { x, y } = shape.boomSupport;
  const pin = CYLINDER_PIN_FT / boomLengthFt;
  const retractedFt = Math.min(...chartsOf(craneType).flatMap(boomLengthsOf));
  const caption = [
    `${ft(boomLengthFt)} boom`,
    ...(radiusFt === null
      ? []
      : [`${ft(radiusFt)} radius`, `${Math.round(angleDeg)}°`, `tip ${ft(Math.round(tipY))} high`]),
  ].join(' · ');

  return (
    <Card look="panel" style={styles.card}>
      <View accessible role="img" aria-label={`Side view of the ${crane.name}`}>
        <Svg
          width="100%"
          height={height}
          viewBox={[-BEHIND_AXIS_FT, (BELOW_GROUND - height) * point, widthFt, height * point].join(
            ' ',
          )}
        >
          <G transform="scale(1 -1)" strokeWidth={point}>
            <Path d="M-999 0H999" stroke={colors.outline} />
            <Path
              d={
                shape.boom === 'lattice'
                  ? `M${x} 9V${y}L-2 9 M${x} ${y}L${tipX} ${tipY}`
                  : `M${x} ${y}L${aheadFt + (tipX - aheadFt) * pin} ${heightFt + (tipY - heightFt) * pin}`
              }
              fill="none"
              stroke={colors.neutral.ink}
              strokeWidth={shape.boom === 'lattice' ? point : 1}
            />
            <G transform={`translate(${aheadFt} ${heightFt}) rotate(${angleDeg})`}>
              {shape.boom === 'lattice' ? (
                <LatticeBoom lengthFt={boomLengthFt} lineWidth={point} />
              ) : (
                <TelescopicBoom
                  lengthFt={boomLengthFt}
                  lineWidth={point}
                  retractedFt={retractedFt}
                />
              )}
            </G>
            <CraneBody shape={shape} onOutriggers={support === 'outriggers'} />
            <Circle cx={tipX} cy={tipY} r={1} fill={colors.text} />
            <Path
              d={`M${tipX} ${tipY}V${hookY}h0.7l-0.7 -2l-0.7 2h0.7`}
              stroke={colors.text}
              fill={colors.text}
            />
            {radiusFt !== null && (
              <G fill="none" stroke={colors.neutral.ink}>
                <Path d={`M${tipX - 2.5} ${hookY - 5.5}l2.5 3.5l2.5 -3.5`} />
                <Path d={`M${tipX - 3} ${hookY - 5.5}h6v-3.5h-6Z`} fill={colors.outline} />
                <Path d={`M${tipX} ${hookY - 9}V0`} strokeDasharray={[3 * point, 3 * point]} />
                <Path
                  d={`M0 0v${-14 * point} M${tipX} 0v${-14 * point} M0 ${-9 * point}H${tipX}`}
                  stroke={colors.accent.ink}
                  strokeWidth={1.5 * point}
                />
              </G>
            )}
          </G>
        </Svg>
      </View>
      <Text variant="small" tone="neutral" centered>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 8, gap: 4 } });
