export const written = (patch = {}) => ({
  id: 'rope-001',
  exam: 'core',
  topic: 'wire_rope',
  domain: 'technical',
  stem: 'You find a kink in the hoist rope during the shift inspection. What happens to the rope?',
  options: ['Straighten it', 'Take it out of service', 'Lubricate it', 'Derate it by half'],
  answerIndex: 1,
  numericAnswer: null,
  tolerance: 0,
  explanation: 'A kink is permanent damage, and straightening does not undo it.',
  source: '29 CFR 1926.1413(a)(2)',
  chartRef: null,
  image: null,
  ...patch,
});

export const working = (patch = {}) => ({
  kind: 'lookup',
  steps: ['Read the 45 ft row.'],
  slips: [{ optionIndex: null, value: 24700, message: 'You used the 40 ft row.' }],
  lift: null,
  ...patch,
});

export const typed = (patch = {}) =>
  written({
    id: 'calc-001',
    topic: 'load_chart',
    domain: 'charts',
    stem: 'What is the gross capacity with 65 ft of boom at a 42 ft radius?',
    options: null,
    answerIndex: null,
    numericAnswer: 20000,
    unit: 'lb',
    chartRef: 'tll-full-360',
    working: working(),
    ...patch,
  });

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Matches a list of exactly one problem, which contains this text. */
export const only = (text) => [expect.stringContaining(text)];
