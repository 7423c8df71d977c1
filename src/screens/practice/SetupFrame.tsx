import type { PropsWithChildren, ReactNode } from 'react';
import { Screen } from '../../components/frame/Screen';
import { Tag } from '../../components/ui/Tag';
import type { Exam } from '../../domain/questions/question';
import type { Starter } from '../../hooks/useStartSet';

export type SetupProps = {
  exam: Exam;
  starter: Starter;
  modeField: ReactNode;
  examField: ReactNode;
};

type Props = PropsWithChildren<SetupProps & { footer: ReactNode; shortcuts?: ReactNode }>;

export function SetupFrame({ starter, modeField, examField, shortcuts, footer, children }: Props) {
  const { answersLeft, error } = starter;
  return (
    <Screen
      title="Practice"
      inTabs
      actions={Number.isFinite(answersLeft) && <Tag label={`${answersLeft} free left today`} />}
      error={error}
      footer={footer}
    >
      {modeField}
      {shortcuts}
      {examField}
      {children}
    </Screen>
  );
}
