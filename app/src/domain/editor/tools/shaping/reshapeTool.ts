import {
  addPoint,
  boxHeight,
  boxWidth,
  canRemovePoint,
  canRestoreShape,
  distance,
  flattenOutline,
  movePoint,
  nearestPlace,
  pointsOn,
  removePoint,
  restoreShape,
  selectPiece,
  setPointKind,
  type EditableOutline,
  type OutlinePoint,
  type PlacedPiece,
  type Point,
} from '@pressleaf/core';
import { toQuilt, toScreen } from '../../canvas/camera';
import type { Editor } from '../../Editor';
import { canChangeSelection } from '../../editState';
import { nameOfPiece } from '../../names';
import { stepLabel } from '../../stepNames';
import { regionLines } from '../selectionLines';
import type { Drag, Handle, Tool, ToolControl } from '../tool';
import { Reshaping } from './Reshaping';
import { unlockedPieceAt } from './unlockedPieceAt';

const words = {
  pick: 'Tap the piece that you want to reshape',
  drag: 'Drag the outline, or tap it to add a point',
  make: { smooth: 'Make smooth', sharp: 'Make sharp' },
  remove: 'Remove',
  restore: 'Restore shape',
};

/** In fingers' widths. A tap has less reach than a drag, which leaves room to add a point, or to pick the next piece. */
const REACH = { tap: { point: 0.36, line: 0.25 }, drag: { point: 0.5, line: 0.5 } };
/** The view zooms in on a piece that is fewer fingers across than this. */
const ROOMY_FINGERS = 3;
const LINE_TOLERANCE_POINTS = 0.4;

/** Changes one piece by dragging its outline. The line follows the finger, and the cloth does when the finger lifts. */
export function reshapeTool(editor: Editor): Tool {
  const { view } = editor;
  const reshaping = new Reshaping(editor);
  const wasFitted = view.state.fitted;
  let zoomedIn = false;
  let chosenAt: Point | undefined;
  let dragged: EditableOutline | undefined;

  /** Comes before the piece is picked, since its points are spaced for the zoom at that moment. */
  function makeRoomFor({ bounds }: PlacedPiece): void {
    if (Math.max(boxWidth(bounds), boxHeight(bounds)) > ROOMY_FINGERS * reshaping.fingerIn) return;
    view.reveal(bounds);
    zoomedIn = true;
  }

  function pointNear(place: Point, fingers: number, outline = reshaping.outline): OutlinePoint | undefined {
    const [nearest] = pointsOn(outline).sort((a, b) => distance(a.at, place) - distance(b.at, place));
    return nearest && distance(nearest.at, place) <= fingers * reshaping.fingerIn ? nearest : undefined;
  }

  const chosenOn = (outline: EditableOutline): OutlinePoint | undefined =>
    chosenAt && pointNear(chosenAt, REACH.tap.line, outline);

  /** The point under a finger, on an outline that has it. A finger on the line between two points gets a new one. */
  function grip(finger: Point, reach: typeof REACH.tap): { at: Point; outline: EditableOutline } | undefined {
    const { outline, fingerIn } = reshaping;
    const place = toQuilt(view.camera, finger);
    const point = pointNear(place, reach.point);
    if (point) return { at: point.at, outline };
    const onLine = outline.length > 0 ? nearestPlace(outline, place).at : undefined;
    if (!onLine || distance(onLine, place) > reach.line * fingerIn) return undefined;
    const added = addPoint(outline, onLine, fingerIn);
    return { at: pointNear(onLine, reach.line, added)?.at ?? onLine, outline: added };
  }

  function dragOutline(from: Point): Drag | undefined {
    const held = grip(from, REACH.drag);
    if (!held) return undefined;
    const { at, outline } = held;
    const { piece } = reshaping;
    return {
      move(to) {
        const { scale } = view.camera;
        chosenAt = { x: at.x + (to.x - from.x) / scale, y: at.y + (to.y - from.y) / scale };
        dragged = movePoint(outline, at, chosenAt);
      },
      end(how) {
        // Another finger may have pressed Undo meanwhile.
        if (dragged && how !== 'cancelled' && piece === reshaping.piece) reshaping.reshape(dragged);
        dragged = undefined;
      },
    };
  }

  function controlsFor(piece: PlacedPiece | undefined): ToolControl[] {
    const { outline } = reshaping;
    const chosen = chosenOn(outline);
    const otherKind = chosen?.kind === 'smooth' ? 'sharp' : 'smooth';
    const restore = (placed: PlacedPiece): boolean =>
      editor.edit(stepLabel('restore', nameOfPiece(editor.state.design, placed)), ({ design, catalog, newId }) =>
        restoreShape(design, catalog, placed, newId),
      );
    return [
      {
        label: words.make[otherKind],
        disabled: !chosen,
        press: () => chosen && reshaping.reshape(setPointKind(outline, chosen.at, otherKind)),
      },
      {
        label: words.remove,
        disabled: !chosen || !canRemovePoint(outline, chosen.at),
        press: () => chosen && reshaping.reshape(removePoint(outline, chosen.at)),
      },
      { label: words.restore, disabled: !piece || !canRestoreShape(piece), press: () => piece && restore(piece) },
    ];
  }

  if (reshaping.piece) makeRoomFor(reshaping.piece);
  return {
    canContinue: () => canChangeSelection(editor.state),
    tap(at) {
      const held = grip(at, REACH.tap);
      chosenAt = held?.at;
      if (held) return void reshaping.remember(held.outline);
      const other = unlockedPieceAt(editor, at);
      if (!other || other === reshaping.piece) return;
      makeRoomFor(other);
      editor.select(selectPiece(editor.state.design, other.placement));
    },
    drag: dragOutline,
    overlay() {
      const outline = dragged ?? reshaping.outline;
      const chosen = chosenOn(outline);
      const handleFor = ({ at, kind }: OutlinePoint): Handle => ({
        kind: `${kind}Point`,
        at: toScreen(view.camera, at),
        chosen: at === chosen?.at,
      });
      return {
        lines: regionLines(editor, flattenOutline(outline, LINE_TOLERANCE_POINTS / view.camera.scale)),
        handles: pointsOn(outline).map(handleFor),
      };
    },
    bar: () => ({ prompt: reshaping.piece ? words.drag : words.pick, controls: controlsFor(reshaping.piece) }),
    leave() {
      if (wasFitted && zoomedIn) view.fit();
    },
  };
}
