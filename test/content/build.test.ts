import * as fc from 'fast-check';

import { parseLedger, recordIds } from '../../content/build/ledger';
import { orderOptions } from '../../content/build/optionOrder';
import { parseQuestionFile } from '../../content/build/writtenQuestions';
import { idProblems } from '../../content/checks/ids';
import { outputProblems } from '../../content/checks/outputs';
import { shapeProblems } from '../../content/checks/questionShape';
import { only, times, written } from './fixtures';

describe('question files', () => {
  const { id, exam, topic, domain, stem, explanation, source } = written();
  const item = {
    id,
    exam,
    topic,
    domain,
    stem,
    explanation,
    source,
    answer: 'Key',
    wrong: ['X', 'Y', 'Z'],
  };
  const parse = (patch) => parseQuestionFile('rope.json', JSON.stringify([{ ...item, ...patch }]));

  test('an item becomes a valid question keyed to its answer', () => {
    const { questions, problems } = parse({});
    expect(problems).toEqual([]);
    expect(questions.flatMap(shapeProblems)).toEqual([]);
    expect(questions[0].options[questions[0].answerIndex]).toBe('Key');
  });

  test.each([
    [{ wrong: ['X', 'Y'] }, 'rope.json: 0.wrong'],
    [{ topic: 'knots' }, 'rope.json: 0.topic'],
    [{ source: '' }, 'rope.json: 0.source'],
    [{ imgae: 'rope-kink' }, 'imgae'],
  ])('%j is refused', (patch, problem) => {
    expect(parse(patch)).toEqual({ questions: [], problems: only(problem) });
  });

  test('broken JSON is reported with its file', () => {
    expect(parseQuestionFile('rope.json', '[{').problems).toEqual(only('rope.json: SyntaxError'));
  });
});

describe('option order', () => {
  const order = (id) => orderOptions(id, 'K', ['x', 'y', 'z']);

  test('stays as phones have stored it', () => {
    const ids = ['reg-001', 'reg-002', 'rope-038', 'no-serial'];
    expect(ids.map((id) => order(id).options.join(''))).toEqual(['xzyK', 'zKyx', 'Kzxy', 'Kyzx']);
  });

  test('keeps the key, and does not move when options are reworded', () => {
    const options = fc.uniqueArray(fc.string(), { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(fc.nat(999), options, (serial, [K, x, y, z]) => {
        const before = order(`reg-${serial}`);
        const after = orderOptions(`reg-${serial}`, K, [x, y, z]);
        expect(after.options[after.answerIndex]).toBe(K);
        expect(after.options).toEqual(before.options.map((name) => ({ K, x, y, z })[name]));
      }),
    );
  });

  test('spreads a series of keys evenly over the positions', () => {
    const positions = times(40, (serial) => order(`reg-${serial}`).answerIndex);
    const held = times(4, (position) => positions.filter((at) => at === position).length);
    expect(held).toEqual([10, 10, 10, 10]);
  });
});

describe('the id ledger', () => {
  const [a, b] = [{ id: 'a' }, { id: 'b' }];
  const first = recordIds(parseLedger(undefined).questions, [a, b]);

  test('starts with nothing retired when there is no file', () => {
    expect(first).toEqual({ a: 'active', b: 'active' });
  });

  test('retires an id that leaves, and catches its return even after a rebuild', () => {
    const second = recordIds(first, [a]);
    expect(second).toEqual({ a: 'active', b: 'retired' });
    expect(idProblems([a], second)).toEqual([]);
    expect(idProblems([a, b], recordIds(second, [a, b]))).toEqual(only('b: this id is retired'));
  });

  test('catches an id used twice', () => {
    expect(idProblems([a, b, a], first)).toEqual(only('a: this id is used twice'));
  });

  test('a damaged ledger stops the build instead of starting over', () => {
    expect(() => parseLedger('{"charts":{}}')).toThrow('questions');
  });
});

test.each([
  [{ 'a.json': 'new' }, []],
  [{ 'a.json': 'old' }, only('a.json: differs')],
  [{}, only('a.json: differs')],
  [{ 'a.json': 'new', 'b.svg': '' }, only('b.svg: the build no longer makes')],
])('files %j are compared with a fresh build', (onDisk, problems) => {
  expect(outputProblems({ 'a.json': 'new' }, onDisk)).toEqual(problems);
});
