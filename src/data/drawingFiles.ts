// Generated from content/drawings by `npm run content`.
export const drawingFiles = {
  'signal-hoist': {
    file: require('../../assets/drawings/signal-hoist.svg') as number,
    alt: 'A signal person holds one upper arm out to the side with the forearm straight up. The index finger points up and moves in a small flat circle.',
  },
  'signal-lower': {
    file: require('../../assets/drawings/signal-lower.svg') as number,
    alt: 'A signal person holds one arm down, clear of the body. The index finger points down and moves in a small flat circle.',
  },
  'signal-stop': {
    file: require('../../assets/drawings/signal-stop.svg') as number,
    alt: 'A signal person holds one arm level, out to the side, with the hand open and palm down, and swings it back and forth. The other arm hangs still.',
  },
  'signal-emergency-stop': {
    file: require('../../assets/drawings/signal-emergency-stop.svg') as number,
    alt: 'A signal person holds both arms level, out to the sides, with the hands open and palms down, and swings them back and forth.',
  },
  'signal-boom-up': {
    file: require('../../assets/drawings/signal-boom-up.svg') as number,
    alt: 'A signal person holds one arm level, out to the side. The fingers stay closed and the thumb points up.',
  },
  'signal-boom-down': {
    file: require('../../assets/drawings/signal-boom-down.svg') as number,
    alt: 'A signal person holds one arm level, out to the side. The fingers stay closed and the thumb points down.',
  },
  'signal-swing': {
    file: require('../../assets/drawings/signal-swing.svg') as number,
    alt: 'A signal person holds one arm level and still, out to the side. The index finger points along the arm and the thumb is tucked in.',
  },
  'signal-main-hoist': {
    file: require('../../assets/drawings/signal-main-hoist.svg') as number,
    alt: 'A signal person, elbow out, taps the top of the hard hat with one closed hand.',
  },
  'signal-whip-line': {
    file: require('../../assets/drawings/signal-whip-line.svg') as number,
    alt: 'A signal person holds one arm bent, forearm straight up and hand closed. The other hand reaches across the body and taps that elbow.',
  },
  'signal-extend-boom': {
    file: require('../../assets/drawings/signal-extend-boom.svg') as number,
    alt: 'A signal person holds both fists in front at waist height, with the thumbs pointing outward, away from each other.',
  },
  'signal-retract-boom': {
    file: require('../../assets/drawings/signal-retract-boom.svg') as number,
    alt: 'A signal person holds both fists apart in front at waist height, with the thumbs pointing at each other.',
  },
  'signal-dog-everything': {
    file: require('../../assets/drawings/signal-dog-everything.svg') as number,
    alt: 'A signal person holds both hands clasped together in front at waist height, with no thumb sticking out.',
  },
};
