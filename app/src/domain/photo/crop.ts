import {
  boxContainsPoint,
  boxHeight,
  boxRing,
  boxWidth,
  clamp,
  distance,
  vertexAt,
  type Box,
  type PixelSize,
  type Point,
} from '@pressleaf/core';

// A crop is a box of whole pixels. An `aspect` is its width over its height, and is left out for a crop of any shape.

const SMALLEST_SHARE = 0.15;

function wholePixels(left: number, top: number, width: number, height: number): Box {
  const corner = { left: Math.max(0, Math.floor(left)), top: Math.max(0, Math.floor(top)) };
  return {
    ...corner,
    right: corner.left + Math.max(1, Math.round(width)),
    bottom: corner.top + Math.max(1, Math.round(height)),
  };
}

export function largestCrop(picture: PixelSize, aspect = picture.width / picture.height): Box {
  const width = Math.min(picture.width, picture.height * aspect);
  return wholePixels((picture.width - width) / 2, (picture.height - width / aspect) / 2, width, width / aspect);
}

function movedBy(crop: Box, by: Point, picture: PixelSize): Box {
  const [width, height] = [boxWidth(crop), boxHeight(crop)];
  const left = clamp(crop.left + by.x, { min: 0, max: picture.width - width });
  return wholePixels(left, clamp(crop.top + by.y, { min: 0, max: picture.height - height }), width, height);
}

function resizedBy(corner: Point, opposite: Point, by: Point, picture: PixelSize, aspect?: number): Box {
  const [isRight, isBottom] = [corner.x > opposite.x, corner.y > opposite.y];
  const room = {
    x: isRight ? picture.width - opposite.x : opposite.x,
    y: isBottom ? picture.height - opposite.y : opposite.y,
  };
  const min = SMALLEST_SHARE * Math.min(picture.width, picture.height);
  const across = Math.max(min, (corner.x + by.x - opposite.x) * (isRight ? 1 : -1));
  const down = Math.max(min, (corner.y + by.y - opposite.y) * (isBottom ? 1 : -1));
  const width = aspect ? Math.min((across + down * aspect) / 2, room.x, room.y * aspect) : Math.min(across, room.x);
  const height = aspect ? width / aspect : Math.min(down, room.y);
  return wholePixels(
    opposite.x - (isRight ? 0 : Math.round(width)),
    opposite.y - (isBottom ? 0 : Math.round(height)),
    width,
    height,
  );
}

/**
 * Gives the crop for each place that a finger is dragged to. A finger that lands within `reach` of a corner moves that
 * corner, and one that lands inside moves the whole crop.
 */
export function cropDrag(
  crop: Box,
  from: Point,
  reach: number,
  picture: PixelSize,
  aspect?: number,
): (to: Point) => Box {
  const corners = boxRing(crop);
  const gaps = corners.map(corner => distance(corner, from));
  const nearest = gaps.indexOf(Math.min(...gaps, reach));
  return to => {
    const by = { x: to.x - from.x, y: to.y - from.y };
    if (nearest >= 0) return resizedBy(vertexAt(corners, nearest), vertexAt(corners, nearest + 2), by, picture, aspect);
    return boxContainsPoint(crop, from) ? movedBy(crop, by, picture) : crop;
  };
}
