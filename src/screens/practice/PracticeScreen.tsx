import { useState } from 'react';
import { choicesOf } from '../../components/form/choice';
import { Segments } from '../../components/form/Segments';
import { SelectField } from '../../components/form/SelectField';
import { EXAM_NAMES } from '../../domain/questions/names';
import type { Exam } from '../../domain/questions/question';
import { useStartSet } from '../../hooks/useStartSet';
import { useMainExam } from '../../store/profile';
import { DrillSetup } from './DrillSetup';
import { MockSetup } from './MockSetup';
import { SetSetup } from './SetSetup';

const MODES = { set: 'Questions', drill: 'Chart drills', mock: 'Mock exam' };
const SETUPS = { set: SetSetup, drill: DrillSetup, mock: MockSetup };

export function PracticeScreen() {
  const starter = useStartSet();
  const mainExam = useMainExam();
  const [mode, setMode] = useState<keyof typeof MODES>('set');
  const [chosenExam, setChosenExam] = useState<Exam>();
  const exam = chosenExam ?? mainExam;
  const Setup = SETUPS[mode];
  return (
    <Setup
      exam={exam}
      starter={starter}
      modeField={
        <Segments
          label="Kind of practice"
          choices={choicesOf(MODES)}
          value={mode}
          onChange={setMode}
        />
      }
      examField={
        <SelectField
          label="Exam"
          choices={choicesOf(EXAM_NAMES)}
          value={exam}
          onChange={setChosenExam}
        />
      }
    />
  );
}
