import { useState } from 'react';
import { choicesOf } from '../../components/form/choice';
import { Field } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Points } from '../../components/ui/Points';
import { Text } from '../../components/ui/Text';
import type { Format } from '../../domain/drills/kind';
import { SetupFrame, type SetupProps } from './SetupFrame';

const FORMATS = choicesOf<Format>({ choice: 'Multiple choice', typed: 'Typed' });

export function DrillSetup(setup: SetupProps) {
  const { exam, starter } = setup;
  const [format, setFormat] = useState<Format>('choice');
  const points = [
    `Fresh problems on ${exam === 'core' ? 'the two sample charts' : 'this crane’s charts'}, for as long as you like.`,
    'Each answer is worked from the chart cell, and a common slip is named.',
    'Tap Finish to see your score. You can review it later from Progress.',
  ];
  return (
    <SetupFrame
      {...setup}
      footer={<Button label="Start drill" onPress={() => starter.startDrill(exam, format)} />}
    >
      <Field label="Answers">
        <Segments label="Answers" choices={FORMATS} value={format} onChange={setFormat} />
      </Field>
      <Card look="panel">
        <Text variant="heading">Learn to read any chart</Text>
        <Points icon="tick" items={points} />
      </Card>
    </SetupFrame>
  );
}
