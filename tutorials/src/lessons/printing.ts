import { boxRing, ORIGIN, pointAlong } from '@pressleaf/core';
import { boxAround, cellName, testSquareIn, withinJoins, type Tile } from '@pressleaf/pattern/layout';
import type { Lesson } from '../lesson';
import { doThis, notThis, spotlight } from '../props/callouts';
import { cornerOf, FRAME, fusingGuide, fusingPage, page, PAGE, PAGE_CENTER, TRIMMED, WING_PAGE } from '../props/pages';
import { finishedQuilt, pieces } from '../props/quilt';
import { printer, PRINTER_VIEW, ruler, scissors } from '../props/tools';
import { WING, WING_CENTER, WING_LABEL, WING_ON_QUILT, WING_TURN_DEG } from '../props/wing';
import { required } from '../required';
import { bird, CENTER, plan, wing } from '../sample';
import { COLORS } from '../stage/look';
import { during, eased, inTurn, mix } from '../stage/motion';
import type { Stage } from '../stage/Stage';

const { tiles } = plan.fusing;
const first = required(tiles[0], 'a fusing guide');
const joins = withinJoins(first.window);
const GUIDE_VIEW = { x: joins.right, y: joins.bottom, span: 20.5 };

function contents(stage: Stage, t: number): void {
  stage.look({ ...ORIGIN, span: 19 });
  const spread = eased(t, 0.35, 1);
  [fusingPage(first), WING_PAGE.index, 2, 0].forEach((index, place) => {
    const fan = (1.5 - place) * spread;
    stage.at({ x: 3.5 * fan, y: 2.4 * spread + 0.3 * fan ** 2, deg: 7 * fan, anchor: PAGE_CENTER }, () =>
      page(stage, index),
    );
  });
  stage.at({ y: -6.1 * spread, scale: mix(1.25, 0.42, spread), anchor: CENTER }, () => finishedQuilt(stage));
}

function print(stage: Stage, t: number): void {
  stage.look(PRINTER_VIEW);
  printer(stage, during(t, 0.2, 1), () => page(stage, fusingPage(first)));
  doThis(stage, 'Actual size', { x: 8.5, y: 2.5 }, eased(t, 0, 0.1));
  doThis(stage, 'One side', { x: 8.5, y: 4.4 }, eased(t, 0.1, 0.2));
  notThis(stage, 'Fit to page', { x: 8.5, y: 7.2 }, eased(t, 0.5, 0.6));
}

function testSquare(stage: Stage, t: number): void {
  const square = testSquareIn(FRAME);
  stage.look({ ...PAGE_CENTER, span: 12 }, { x: 7.2, y: 1.5, span: 3.8 }, eased(t, 0, 0.25));
  page(stage, fusingPage(first));
  const across = eased(t, 0.25, 0.4) - eased(t, 0.65, 0.75);
  const down = eased(t, 0.75, 0.9);
  stage.at({ x: square.left, y: square.bottom + 1 - across, alpha: across }, () => ruler(stage));
  stage.at({ x: square.left - 1 + down, y: square.top, deg: 90, alpha: down }, () => ruler(stage));
  doThis(stage, 'Exactly 1 inch', { x: square.left + 0.5, y: 0 }, eased(t, 0.4, 0.5));
}

function twoGuides(stage: Stage, t: number): void {
  const [tracingX, fusingX] = [-8.75, 0.25];
  const guide = (x: number, index: number, title: string): void =>
    stage.at({ x }, () => {
      page(stage, index);
      stage.tag(title, { ...PAGE_CENTER, y: -1.2 });
    });
  stage.look({ x: 0, y: 4.9, span: 16.2 });
  guide(tracingX, WING_PAGE.index, 'Tracing guide');
  guide(fusingX, fusingPage(first), 'Fusing guide');

  const { label } = WING_PAGE;
  const printed = { x: tracingX + label.x + WING_CENTER.x - WING_LABEL.x, y: label.y + WING_CENTER.y - WING_LABEL.y };
  const fused = { x: fusingX + WING_ON_QUILT.x - cornerOf(first).x, y: WING_ON_QUILT.y - cornerOf(first).y };
  for (const turn of [0, eased(t, 0.4, 0.95)]) {
    const pose = { ...pointAlong(printed, fused, turn), deg: WING_TURN_DEG * turn, turn, anchor: WING_CENTER };
    stage.at({ ...pose, alpha: eased(t, 0.1, 0.3) }, () =>
      stage.cloth(WING, wing.line.fabricId, turn > 0.5 ? 'right' : 'wrong'),
    );
  }
}

/** A page of the fusing guide, some inches out from its joined place. */
function apart(stage: Stage, tile: Tile, gapIn: number, draw: () => void): void {
  const { x, y } = cornerOf(tile);
  stage.at({ x: x + (tile.column - 0.5) * gapIn * 0.65, y: y + (tile.row - 0.5) * gapIn }, draw);
}

function layOut(stage: Stage, t: number): void {
  const map = { x: -9.5, y: 6.5 };
  const { index, y } = stage.supplies.map;
  stage.look(
    { x: map.x + 0.1, y: map.y - PAGE_CENTER.y + y + 2.2, span: 7.2 },
    { x: 0.3, y: 6.3, span: 26 },
    eased(t, 0.25, 0.5),
  );
  stage.at({ ...map, anchor: PAGE_CENTER }, () => page(stage, index));
  tiles.forEach((tile, turn) => {
    const landed = inTurn(during(t, 0.45, 1), turn, tiles.length);
    stage.at({ y: 3 * (1 - landed), alpha: landed }, () =>
      apart(stage, tile, 3, () => {
        page(stage, fusingPage(tile));
        stage.tag(cellName(tile), { x: 6.2, y: 0.6 });
      }),
    );
  });
}

function trim(stage: Stage, t: number): void {
  const index = fusingPage(first) + 1;
  stage.look({ ...PAGE_CENTER, span: 12.6 });
  const [topGone, leftGone] = [eased(t, 0.42, 0.55), eased(t, 0.88, 1)];
  stage.at({ y: -topGone, alpha: 1 - topGone }, () => page(stage, index, { ...PAGE, bottom: FRAME.top }));
  stage.at({ x: -leftGone, alpha: 1 - leftGone }, () => page(stage, index, { ...TRIMMED, left: 0, right: FRAME.left }));
  page(stage, index, TRIMMED);
  const [topLeft, topRight, , bottomLeft] = boxRing(TRIMMED);
  stage.line([topRight, topLeft, bottomLeft], { color: COLORS.highlight, width: 0.06 });
  scissors(stage, [topRight, { ...topLeft, x: 0 }], during(t, 0.08, 0.42), 5, 1.3);
  scissors(stage, [bottomLeft, topLeft], during(t, 0.52, 0.88), 5, 1.3);
}

function lap(stage: Stage, t: number): void {
  const mark = { x: joins.right, y: joins.top };
  stage.look(
    { ...mark, y: 2.6, span: 16 },
    { ...mark, x: mark.x + 0.3, y: mark.y + 0.8, span: 3.9 },
    eased(t, 0.05, 0.4),
  );
  const pair = tiles.slice(0, 2);
  const slide = (tile: Tile, draw: () => void): void => {
    const gap = tile.column * (1 - eased(t, 0.4, 0.85));
    stage.at({ x: 1.5 * gap, y: 0.4 * gap }, draw);
  };
  for (const tile of pair) slide(tile, () => stage.at(cornerOf(tile), () => page(stage, fusingPage(tile), TRIMMED)));
  for (const tile of pair) slide(tile, () => spotlight(stage, mark, 0.24, eased(t, 0.25, 0.4)));
  doThis(stage, 'Marks match', { ...mark, y: mark.y - 0.7 }, eased(t, 0.85, 1));
}

const TAPES = [
  ...[-0.3, 3.4, 9.6, 13.8].map(y => boxAround({ x: joins.right - 0.25, y }, 0.75, 2)),
  ...[0, 3, 8, 11].map(x => boxAround({ x, y: joins.bottom - 0.25 }, 2, 0.75)),
];

function tape(stage: Stage, t: number): void {
  stage.look(GUIDE_VIEW);
  for (const tile of tiles) {
    const gap = tile.row * (1 - inTurn(during(t, 0, 0.4), tile.column, 2));
    apart(stage, tile, 5 * gap, () => page(stage, fusingPage(tile), TRIMMED));
  }
  TAPES.forEach((strip, index) =>
    stage.at({ alpha: inTurn(during(t, 0.4, 1), index, TAPES.length) }, () => stage.fill(strip, COLORS.tape)),
  );
}

function fullSize(stage: Stage, t: number): void {
  stage.look(GUIDE_VIEW, { ...CENTER, span: 15.5 }, eased(t, 0, 0.4));
  fusingGuide(stage);
  stage.at({ alpha: eased(t, 0.5, 1) }, () => pieces(stage, bird));
}

export const printing: Lesson = {
  id: 'printing-and-taping',
  title: 'Printing and taping',
  summary: 'Print at actual size, check the test square, and tape the fusing guide together.',
  poster: stage => {
    stage.look({ x: 5.4, y: 3.9, span: 12.6 });
    for (const tile of tiles) apart(stage, tile, 1.9, () => page(stage, fusingPage(tile), TRIMMED));
    stage.at({ x: 13.2, y: 3.2, deg: 7, scale: 0.68, anchor: PAGE_CENTER }, () => page(stage, 0));
    scissors(
      stage,
      [
        { x: -4.6, y: 8 },
        { x: -3.6, y: 2 },
      ],
      0.5,
      0.5,
      1.7,
    );
  },
  scenes: [
    {
      draw: contents,
      actionSec: 4,
      caption: 'Let’s make this little quilt. Its pattern has the materials, the steps and two guides.',
    },
    {
      draw: print,
      actionSec: 5,
      caption: 'Print on one side of the paper at 100% or “Actual size,” never “Fit to page.”',
    },
    {
      draw: testSquare,
      actionSec: 6.5,
      caption: 'Measure the blue test square. If it isn’t exactly 1 inch each way, fix the scale and print again.',
    },
    {
      draw: twoGuides,
      actionSec: 4,
      caption: 'Tracing templates are reversed, and may be turned. The fusing guide shows the quilt as it will hang.',
    },
    {
      draw: layOut,
      actionSec: 6,
      caption: 'Lay out the fusing guide by its map. Each page is labeled with its row, then its column.',
    },
    { draw: trim, actionSec: 5.5, caption: 'Trim each page along its top and left frame lines.' },
    { draw: lap, actionSec: 5.5, caption: 'Lap it ½ inch over its neighbor, so that the round marks match.' },
    {
      draw: tape,
      actionSec: 5,
      caption: 'Add the next row. Use paper tape, since plastic melts. Large templates join in just the same way.',
    },
    { draw: fullSize, actionSec: 3, caption: 'There’s your quilt at full size. Keep it flat until it’s time to fuse.' },
  ],
};
