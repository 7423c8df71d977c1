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
  'hitch-vertical': {
    file: require('../../assets/drawings/hitch-vertical.svg') as number,
    alt: 'One sling runs straight down from the hook to a single lug on top of the load.',
  },
  'hitch-choker': {
    file: require('../../assets/drawings/hitch-choker.svg') as number,
    alt: 'One sling wraps around a pipe, passes through its own lower eye and runs up to the hook.',
  },
  'hitch-basket': {
    file: require('../../assets/drawings/hitch-basket.svg') as number,
    alt: 'One sling passes under a pipe, and both of its eyes are on the hook.',
  },
  'hitch-bridle': {
    file: require('../../assets/drawings/hitch-bridle.svg') as number,
    alt: 'Two sling legs spread from one link on the hook to two separate lugs on the load.',
  },
  'sling-angle-90': {
    file: require('../../assets/drawings/sling-angle-90.svg') as number,
    alt: 'Two equal slings hang from a lifting beam to the ends of a level load. Each stands at 90 degrees from horizontal.',
  },
  'sling-angle-60': {
    file: require('../../assets/drawings/sling-angle-60.svg') as number,
    alt: 'Two equal slings run from a master link on the hook to the ends of a level load. Each rises at 60 degrees from horizontal.',
  },
  'sling-angle-45': {
    file: require('../../assets/drawings/sling-angle-45.svg') as number,
    alt: 'Two equal slings run from a master link on the hook to the ends of a level load. Each rises at 45 degrees from horizontal.',
  },
  'sling-angle-30': {
    file: require('../../assets/drawings/sling-angle-30.svg') as number,
    alt: 'Two equal slings run from a master link on the hook to the ends of a level load. Each rises at 30 degrees from horizontal.',
  },
  'rope-clips': {
    file: require('../../assets/drawings/rope-clips.svg') as number,
    alt: 'A wire rope eye with three U-bolt clips. Clips 1 and 2 have their saddles and nuts on the long part of the rope. Clip 3 has its saddle and nuts on the short tail.',
  },
  'wedge-socket': {
    file: require('../../assets/drawings/wedge-socket.svg') as number,
    alt: 'A cutaway wedge socket with its wedge narrow end up. The loaded line bends at the mouth to follow the sloping side. The short, seized tail leaves along the straight side, on a dashed line through the pin.',
  },
  'shackle-loading': {
    file: require('../../assets/drawings/shackle-loading.svg') as number,
    alt: 'A screw pin shackle stands upright on a lug. A sling pulls on the side of its bow, parallel to the pin and square to the dashed centerline.',
  },
  'lopsided-load': {
    file: require('../../assets/drawings/lopsided-load.svg') as number,
    alt: 'A load that is tall at its left end, with four positions above it: 1 near the left end, 2 over a circle with black and white quarters, 3 at mid-length and 4 over the low right part.',
  },
  'rope-kink': {
    file: require('../../assets/drawings/rope-kink.svg') as number,
    alt: 'A wire rope that twists sharply over itself, where a loop has been pulled so tight that its eye has closed.',
  },
  'rope-birdcage': {
    file: require('../../assets/drawings/rope-birdcage.svg') as number,
    alt: 'A wire rope whose outer strands have all spread into an open bulge. The center runs straight through, seen between them.',
  },
  'rope-core-protrusion': {
    file: require('../../assets/drawings/rope-core-protrusion.svg') as number,
    alt: 'A wire rope with a knot of thinner, darker strands pushing out from inside, through a gap between two outer strands.',
  },
  'rope-crushing': {
    file: require('../../assets/drawings/rope-crushing.svg') as number,
    alt: 'A wire rope with a wide stretch of flat-faced strands. Its cross section there is a low oval, while elsewhere it is round.',
  },
  'rope-broken-wires': {
    file: require('../../assets/drawings/rope-broken-wires.svg') as number,
    alt: 'A six-strand rope with a length marked 1. Within that length four wires have snapped, each in a different strand.',
  },
  'rope-lay': {
    file: require('../../assets/drawings/rope-lay.svg') as number,
    alt: 'A six-strand rope with one strand tinted. Four lengths start where it touches the bottom edge: 1 spans a strand and a half, 2 spans three strands, 3 ends where the tinted strand next touches the bottom edge, and 4 ends one strand beyond that.',
  },
  'rope-caliper': {
    file: require('../../assets/drawings/rope-caliper.svg') as number,
    alt: 'The end of a six-strand rope in a caliper. Each jaw rests on two neighboring strands.',
  },
  'crane-crawler': {
    file: require('../../assets/drawings/crane-crawler.svg') as number,
    alt: 'A lattice crawler crane. Part 1 is a tall frame on the rear of the upperworks. Part 2 is a heavy line from the boom tip back to part 4, a fitting reeved to the top of that frame. Part 3 is a strut from the upperworks to the back of the lower boom.',
  },
  'crane-lattice-truck': {
    file: require('../../assets/drawings/crane-lattice-truck.svg') as number,
    alt: 'A lattice truck crane. Part 1 is the tapered lowest boom section and part 2 the straight section above it. Part 3 is a lighter lattice that angles out from the boom point. Part 4 is a single line hanging from its end to a ball.',
  },
  'crane-telescopic': {
    file: require('../../assets/drawings/crane-telescopic.svg') as number,
    alt: 'A rough terrain crane. Part 1 is a barrel and rod between the upperworks and the underside of the boom. Part 2 is a small weight around the hoist rope, chained below the boom tip. Part 3 is a slab at the rear of the upperworks. Part 4 is the foot of a jack.',
  },
  'crane-boom-truck': {
    file: require('../../assets/drawings/crane-boom-truck.svg') as number,
    alt: 'A boom truck with its boom over the bed and its tires off the ground. Jack 1 is at the front bumper, jack 2 under the crane and jack 4 behind the rear axles. Part 3 is a platform on the truck frame, below the turret, where a person stands at a bank of levers. Part 5 is a tapered lattice along the side of the boom.',
  },
  'crane-dimensions': {
    file: require('../../assets/drawings/crane-dimensions.svg') as number,
    alt: 'A telescopic crane with four marks: 1 runs along the boom from foot pin to tip sheave, 2 is the wedge between the boom and a level line, 3 runs level from the center of the turntable to below the hook, and 4 runs from the ground up to the tip sheave.',
  },
  'block-at-tip': {
    file: require('../../assets/drawings/block-at-tip.svg') as number,
    alt: 'A hook block has risen until it touches the boom tip, with no rope showing between them. An arrow points up.',
  },
  'reeving': {
    file: require('../../assets/drawings/reeving.svg') as number,
    alt: 'A rope runs up the boom, over a tip sheave, down around the sheave of the hook block, up over a second tip sheave and down again to end on top of the block.',
  },
  'quadrants-truck': {
    file: require('../../assets/drawings/quadrants-truck.svg') as number,
    alt: 'A truck crane from above, with dashed lines from its center of rotation through the four jacks. Spot 1 is beyond the driving cab. Spot 2, where the boom points, lies between the lines through the two jacks on one side. Spot 3 lies between the lines through the two jacks farthest from the driving cab, and spot 4 just outside them.',
  },
  'quadrants-crawler': {
    file: require('../../assets/drawings/quadrants-crawler.svg') as number,
    alt: 'A crawler crane from above, with its track ends numbered 1 to 4 clockwise. The loaded boom passes over end 2, and the counterweight points at end 4.',
  },
  'tipping-lines': {
    file: require('../../assets/drawings/tipping-lines.svg') as number,
    alt: 'A crane on outriggers from above, lifting over one side. Four lines run lengthwise: 1 through the floats far from the load, 2 through the center of rotation, 3 through the tires near the load and 4 through the floats near the load.',
  },
};
