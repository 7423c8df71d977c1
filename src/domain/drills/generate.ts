import type { Fleet } from '../lift/chart';
import type { Exam, Question } from '../questions/question';
import { pickOne, seededRandom, shuffled, type Random } from '../random';
import { keyAnswer } from './answers';
import type { Format } from './kind';
import { KIND_NAMES, KINDS, type KindName } from './kinds';

type DrillRequest = { id: string; exam: Exam; format: Format; seed: number };
type QuestionRequest = DrillRequest & { kind: KindName };

// Every kind succeeds on at least one try in twenty, so only a broken chart can use these up.
const MAX_TRIES = 1000;

const chartsFor = (fleet: Fleet, exam: Exam) =>
  fleet.charts.filter((chart) => (exam === 'core' ? chart.sample : chart.craneType === exam));

/** The kinds that can be asked in this exam and format. */
export function kindsFor(fleet: Fleet, exam: Exam, format: Format): KindName[] {
  const charts = chartsFor(fleet, exam);
  return KIND_NAMES.filter((name) => {
    const { choiceOnly, suits } = KINDS[name];
    return !(choiceOnly && format === 'typed') && (suits?.(charts) ?? true);
  });
}

/** The same request always gives the same question. */
export function generateQuestion(fleet: Fleet, request: QuestionRequest): Question {
  const { kind, exam, format, seed } = request;
  if (!kindsFor(fleet, exam, format).includes(kind)) {
    throw new Error(`${kind} cannot be asked as a ${format} question in the ${exam} exam`);
  }
  return build(fleet, request, seededRandom(seed));
}

/** A chart-reading question whose kind is also drawn from the seed. */
export function generateDrill(fleet: Fleet, request: DrillRequest): Question {
  const random = seededRandom(request.seed);
  const chartKinds = kindsFor(fleet, request.exam, request.format).filter(
    (name) => KINDS[name].domain === 'charts',
  );
  return build(fleet, { ...request, kind: pickOne(random, chartKinds) }, random);
}

function build(fleet: Fleet, request: QuestionRequest, random: Random): Question {
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const question = tryQuestion(fleet, request, random);
    if (question) return question;
  }
  throw new Error(`The ${request.exam} charts give no ${request.kind} question`);
}

/** One draw of chart and figures. Null when they make a poor question. */
export function tryQuestion(
  fleet: Fleet,
  { id, kind, exam, format }: Omit<QuestionRequest, 'seed'>,
  random: Random,
): Question | null {
  const charts = chartsFor(fleet, exam);
  const chart = pickOne(random, charts);
  const crane = fleet.cranes.find(({ type }) => type === chart.craneType);
  if (!crane) throw new Error(`Chart ${chart.id} has no crane`);

  const job = { random, format, crane, chart, charts };
  const { topic, domain, method } = KINDS[kind];
  const draft = KINDS[kind].draft(job);
  const keyed = draft && keyAnswer(job, draft.answer);
  if (!draft || !keyed) return null;

  const { slips, ...key } = keyed;
  // Shuffled, so that the chart shown first says nothing about the one that applies.
  const shown = (draft.offersCharts ? shuffled(random, charts) : [chart]).map((each) => each.id);
  return {
    id,
    exam,
    topic,
    domain,
    stem: draft.stem.join(' '),
    ...key,
    explanation: draft.explanation,
    source: `Worked method: ${method}`,
    chartRef: domain === 'charts' ? (shown[0] ?? null) : null,
    image: null,
    ...(draft.offersCharts && { chartChoices: shown }),
    working: { kind, steps: draft.steps, slips, lift: draft.lift ?? null },
  };
}
