import { gradeDraft, typedAnswerRule, typedAnswerText } from '../../domain/sessions/answers';
import type { AskedItem, Draft } from '../../domain/sessions/session';
import { NumberFields } from '../form/NumberFields';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/Figures';
import { Stack } from '../ui/Layout';
import { OptionCard } from './OptionCard';

type Props = { item: AskedItem; revealed: boolean; onDraft(draft: Draft): void; onSubmit?(): void };

export function AnswerInput({ item, revealed, onDraft, onSubmit }: Props) {
  const { question, draft, answer, optionOrder } = item;
  const { options, numericAnswer } = question;

  if (options) {
    return (
      <Stack role="radiogroup" aria-label="Options" gap="sm">
        {optionOrder.map((option, place) => (
          <OptionCard
            key={place}
            letter={'ABCD'.charAt(place)}
            text={options[option] ?? ''}
            chosen={(answer ?? draft).chosenIndex === option}
            isKey={revealed ? option === question.answerIndex : undefined}
            onPress={() => onDraft({ ...draft, chosenIndex: option })}
          />
        ))}
      </Stack>
    );
  }

  if (revealed) {
    const shown = (value?: number | null) =>
      typeof value === 'number' ? typedAnswerText(question, value) : 'None';
    return (
      <Card>
        <FigureRow label="Your answer" value={shown(answer?.numericValue)} />
        <FigureRow label="Right answer" value={shown(numericAnswer)} />
      </Card>
    );
  }

  return (
    <NumberFields
      key={question.id}
      rules={{ typed: typedAnswerRule(question) }}
      texts={draft}
      errors={{ typed: gradeDraft(item).error }}
      onChange={(_name, typed) => onDraft({ ...draft, typed })}
      onSubmit={onSubmit}
    />
  );
}
