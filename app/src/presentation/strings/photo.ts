import { counted } from '@pressleaf/core';
import { dotted } from './common';

export const pictureStrings = {
  camera: 'Take a photo',
  library: 'Choose a photo',
  cropArea: 'The photo, with the part to keep in a frame',
  problems: {
    cameraRefused: {
      title: 'Pressleaf is not allowed to use the camera',
      message:
        'Open your phone’s Settings, find Pressleaf and turn on Camera. Or choose a photo that you already have.',
    },
    noCamera: { title: 'This device has no camera', message: 'Choose a photo that you already have.' },
    unreadable: { title: 'This picture cannot be opened', message: 'It may be damaged. Please choose another.' },
    deviceFull: { title: 'This device is full', message: 'Free some space, then try again. Your designs are safe.' },
  },
} as const;

export const photoStrings = {
  startFromPhoto: 'Use a photo',
  designName: 'Photo Quilt',
  motifTitle: 'Photo',
  source: {
    title: 'Make a quilt from a photo',
    message: 'A close, sharp photo in soft daylight works best. It never leaves this device.',
  },
  step: (number: number) => `Step ${number} of 3`,
  next: 'Next',
  crop: {
    title: 'Crop the photo',
    hint: 'Drag the corners. For a portrait, fill the frame with the face.',
    shape: 'Shape of the crop',
    blockShape: 'Fill the block',
    anyShape: 'Any shape',
  },
  subject: {
    title: 'What to keep',
    whole: 'Whole photo',
    only: 'Only the subject',
    wholeHint: 'The background becomes pieces too. A pet or a face looks best without it.',
    drawHint: 'Draw a loose loop around the subject. The outline will find its edge.',
    tapHint: 'Tap an area to add it or drop it, or draw a new loop.',
    undo: 'Undo',
    picture: 'The cropped photo',
  },
  pieces: {
    title: 'Choose the look',
    counts: (pieces: number, fabrics: number) => dotted(counted(pieces, 'piece'), counted(fabrics, 'fabric')),
    preview: 'The photo in fabric',
    compare: 'Show the photo',
    compareCaption: 'Photo',
    settings: 'Settings',
    tabs: { counts: 'Pieces', colors: 'Colors', detail: 'Detail', background: 'Background' },
    pieceCount: 'Pieces',
    fabricCount: 'Fabrics',
    colors: { true: 'True color', values: 'One color', mine: 'My fabrics' },
    family: 'The one color',
    trueHint: 'Each piece gets the batik nearest to its color in the photo.',
    mineHint: 'Only your own fabrics are used. A mix of lights and darks works best.',
    detailHint: 'Tap or brush where you want more detail, such as the eyes.',
    clear: 'Clear',
    add: 'Add to quilt',
  },
  jobs: {
    studying: 'Looking at the photo…',
    outlining: 'Finding the edge…',
    previewing: 'Choosing pieces…',
    finishing: 'Making the pieces…',
  },
} as const;

export const traceStrings = {
  title: 'Trace a photo',
  empty: 'Lay a photo on the quilt and draw over it. It never leaves this device.',
  hint: 'Drag it to move it',
  lies: { label: 'Where the photo lies', under: 'Under', over: 'Over', hidden: 'Hidden' },
  opacity: 'Opacity',
  remove: 'Remove',
  removeSpoken: 'Remove the photo',
  draw: 'Draw a shape',
} as const;
