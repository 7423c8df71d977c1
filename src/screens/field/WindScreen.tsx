import { useNavigation } from '@react-navigation/native';
import { ProOnly } from '../../components/account/Paywall';
import { NumberFields } from '../../components/form/NumberFields';
import { Screen } from '../../components/frame/Screen';
import { WindEffect } from '../../components/lift/WindEffect';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Disclaimer } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { VerdictBanner } from '../../components/ui/VerdictBanner';
import {
  CEASE_ABOVE_MPH,
  evaluateWind,
  GUST_HINT,
  REDUCE_ABOVE_MPH,
  WIND_FIELDS,
} from '../../domain/field/wind';
import { CHECK_FIELDS } from '../../domain/verdict';
import { useNumberFields } from '../../hooks/useNumberFields';

const HINTS = { windMph: GUST_HINT, sailAreaSqFt: 'The load’s largest face' };

function WindDerator() {
  const navigation = useNavigation();
  const { values, ...fields } = useNumberFields(WIND_FIELDS);
  const { windMph, sailAreaSqFt } = fields.texts;
  const wind = values && evaluateWind(values);
  const stillNeeded = values ? 'Add sail area and rated capacity' : CHECK_FIELDS;
  return (
    <Screen
      title="Wind derator"
      footer={
        <>
          <VerdictBanner
            finding={wind?.finding ?? (windMph ? stillNeeded : 'Enter the wind speed')}
          />
          <Button
            label="Apply to a lift plan"
            disabled={!values}
            onPress={() => navigation.navigate('Plans', { windMph, sailAreaSqFt })}
          />
        </>
      }
    >
      <NumberFields {...fields} hints={HINTS} />
      {wind && (
        <Card>
          <WindEffect wind={wind} />
        </Card>
      )}
      <Text variant="small" tone="neutral">
        Force is 0.00256 × mph² × 1.2 × sail area, and comes off the rated capacity. This trainer
        turns yellow above {REDUCE_ABOVE_MPH} mph and red above {CEASE_ABOVE_MPH} mph. Your crane’s
        own limits may be lower.
      </Text>
      <Disclaimer />
    </Screen>
  );
}

export const WindScreen = () => (
  <ProOnly feature="windDerator">
    <WindDerator />
  </ProOnly>
);
