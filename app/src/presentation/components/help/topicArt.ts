import Bird from 'lucide-react-native/icons/bird';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Contrast from 'lucide-react-native/icons/contrast';
import CopyMinus from 'lucide-react-native/icons/copy-minus';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import Group from 'lucide-react-native/icons/group';
import Hand from 'lucide-react-native/icons/hand';
import History from 'lucide-react-native/icons/history';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Layers from 'lucide-react-native/icons/layers';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Loader from 'lucide-react-native/icons/loader';
import Move from 'lucide-react-native/icons/move';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import PenLine from 'lucide-react-native/icons/pen-line';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SplinePointer from 'lucide-react-native/icons/spline-pointer';
import Square from 'lucide-react-native/icons/square';
import SquareSquare from 'lucide-react-native/icons/square-square';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import SquaresUnite from 'lucide-react-native/icons/squares-unite';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Type from 'lucide-react-native/icons/type';
import type { HelpTopicId } from '../../strings/help';
import type { IconGlyph } from '../common/basics/Icon';

interface TopicArt {
  /** The same as on the tool's button, where it has one. */
  readonly icon: IconGlyph;
  /** Taken from the app by `npm run pictures`. */
  readonly picture: number;
}

export const PICTURE_ASPECT = 375 / 640;

/* eslint-disable @typescript-eslint/no-require-imports -- how Metro bundles a picture */
export const TOPIC_ART: Readonly<Record<HelpTopicId, TopicArt>> = {
  motifs: { icon: Bird, picture: require('../../../../assets/help/motifs.webp') },
  move: { icon: Move, picture: require('../../../../assets/help/move.webp') },
  fabric: { icon: SwatchBook, picture: require('../../../../assets/help/fabric.webp') },
  borders: { icon: SquareSquare, picture: require('../../../../assets/help/borders.webp') },
  size: { icon: Ruler, picture: require('../../../../assets/help/size.webp') },
  undo: { icon: History, picture: require('../../../../assets/help/undo.webp') },
  pattern: { icon: FileText, picture: require('../../../../assets/help/pattern.webp') },
  gems: { icon: Gem, picture: require('../../../../assets/help/gems.webp') },
  yardage: { icon: RulerDimensionLine, picture: require('../../../../assets/help/yardage.webp') },
  draw: { icon: PenLine, picture: require('../../../../assets/help/draw.webp') },
  lettering: { icon: Type, picture: require('../../../../assets/help/lettering.webp') },
  photo: { icon: Camera, picture: require('../../../../assets/help/photo.webp') },
  trace: { icon: ImagePlus, picture: require('../../../../assets/help/trace.webp') },
  myFabrics: { icon: Shirt, picture: require('../../../../assets/help/myFabrics.webp') },
  myMotifs: { icon: BookmarkPlus, picture: require('../../../../assets/help/myMotifs.webp') },
  colorways: { icon: Paintbrush, picture: require('../../../../assets/help/colorways.webp') },
  fewerFabrics: { icon: CopyMinus, picture: require('../../../../assets/help/fewerFabrics.webp') },
  palette: { icon: LayoutList, picture: require('../../../../assets/help/palette.webp') },
  binding: { icon: Square, picture: require('../../../../assets/help/binding.webp') },
  values: { icon: Contrast, picture: require('../../../../assets/help/values.webp') },
  stretch: { icon: MoveHorizontal, picture: require('../../../../assets/help/stretch.webp') },
  sizeAndAngle: { icon: SlidersHorizontal, picture: require('../../../../assets/help/sizeAndAngle.webp') },
  movePiece: { icon: Hand, picture: require('../../../../assets/help/movePiece.webp') },
  reshape: { icon: SplinePointer, picture: require('../../../../assets/help/reshape.webp') },
  cut: { icon: Scissors, picture: require('../../../../assets/help/cut.webp') },
  join: { icon: SquaresUnite, picture: require('../../../../assets/help/join.webp') },
  cutOut: { icon: SquaresSubtract, picture: require('../../../../assets/help/cutOut.webp') },
  outline: { icon: CircleDot, picture: require('../../../../assets/help/outline.webp') },
  breakApart: { icon: Puzzle, picture: require('../../../../assets/help/breakApart.webp') },
  layers: { icon: Layers, picture: require('../../../../assets/help/layers.webp') },
  arrange: { icon: Group, picture: require('../../../../assets/help/arrange.webp') },
  repeat: { icon: Repeat, picture: require('../../../../assets/help/repeat.webp') },
  wreath: { icon: Loader, picture: require('../../../../assets/help/wreath.webp') },
};
