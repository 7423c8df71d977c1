import type { LoadRating } from '../../domain/lift/evaluateLift';
import { grossMethodWarning } from '../../domain/lift/liftWording';
import { DECISION_FINDINGS, type Decision } from '../../domain/plans/liftPlan';
import { Row } from '../ui/Layout';
import { Tag, VerdictTag } from '../ui/Tag';

/** Without a rating there is nothing for a decision to stand on. */
export function PlanTags({ decision, rating }: { decision: Decision; rating: LoadRating | null }) {
  return (
    <Row wrap>
      {rating ? (
        <VerdictTag {...DECISION_FINDINGS[decision]} />
      ) : (
        <Tag tone="neutral" label="No verdict yet" />
      )}
      {rating?.critical && <VerdictTag verdict="yellow" title="CRITICAL" />}
      {rating && grossMethodWarning(rating) && (
        <VerdictTag verdict="yellow" title="Critical on many sites" />
      )}
    </Row>
  );
}
