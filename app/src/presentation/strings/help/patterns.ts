import type { HelpTopic } from './topic';

export const patternTopics = {
  pattern: {
    title: 'Get the pattern',
    steps: [
      'Tap **Pattern**, at the top of the editor. You need a connection and a free account.',
      'Look over the pages, the difficulty and the fabric cost, then tap **Generate**.',
      'Tap **E-mail** or **Save to Files**, and print it at 100%, not “fit to page”.',
    ],
    picture: 'You see what a pattern takes before you pay.',
    tip: '**Export SVG** gives files for a cutting machine, and **Order Kit** orders the fabric. Your patterns stay in **My Patterns**. The **Videos** tab shows how to make the quilt.',
  },
  gems: {
    title: 'Pay with gems or a pass',
    steps: [
      'Designing is always free. Each pattern costs one gem, and is yours to keep.',
      'With a pass, every pattern is free until the pass ends. A pass never renews by itself.',
      'To buy either, open the **Account** tab and tap **Store**. **Generate** takes you there too, if you need a gem.',
    ],
    picture: 'The Store. Your prices may differ.',
    tip: 'Printing again, changing the paper or renaming the quilt costs nothing. Changing its pieces, fabrics or size makes a new pattern. If a pattern cannot be made, you keep your gem.',
  },
  yardage: {
    title: 'Understand Yardage and Buy',
    steps: [
      'In the editor, tap the bar that shows the quilt’s size.',
      '**Buy** is the amount to shop for. It allows for the length of each cut, the binding and an inch for squaring up.',
      '**Yardage** counts only the area of the pieces, plus 15% for waste. It can be too short to cut from.',
    ],
    picture: 'Each fabric has both figures.',
    tip: 'A 20 in background has the area of about ⅜ yd, but ⅜ yd is only 13½ in long, so you buy ⅝ yd. Both figures are for cloth 40 in wide. A kit holds the Buy amounts.',
  },
} satisfies Record<string, HelpTopic>;
