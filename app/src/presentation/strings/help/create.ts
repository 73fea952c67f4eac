import type { HelpTopic } from './topic';

export const createTopics = {
  draw: {
    title: 'Draw a shape',
    steps: [
      'Tap **Create**, then **Draw**.',
      'Draw around the shape with your finger. For straight sides, choose **Corners**, tap each corner, and tap the first again.',
      'Draw as many as you like, then tap **Done**.',
    ],
    picture: 'With Mirror on, half a heart makes a whole one.',
    tip: 'A line from one side of the block to the other fills in below, as land. With **Mirror** on, start and end on the dashed line.',
  },
  lettering: {
    title: 'Add words',
    steps: [
      'Tap **Create**, then **Lettering**.',
      'Type your words and choose an alphabet. **Arch** and **Smile** bend the line.',
      'Tap **Add lettering**.',
    ],
    picture: 'A word in Ribbon Script, on an arch.',
    tip: 'To change the words later, select them and tap **Shape**, then **Edit words**. Ribbon Script joins the letters of a word, so there is less to cut.',
  },
  photo: {
    title: 'Make a quilt from a photo',
    steps: [
      'Tap **Create**, then **Photo**, and take or choose one.',
      'Crop it, and tap **Next**.',
      'To leave out the background, choose **Only the subject** and draw a loose loop around the subject. Tap **Next**.',
      'Choose how many pieces and fabrics to use, then tap **Add to quilt**.',
    ],
    picture: 'A dog’s photo, turned into batiks.',
    tip: 'A close, sharp photo in daylight works best. If an eye goes missing, tap **Detail** and brush over it. The photo never leaves this device.',
  },
  trace: {
    title: 'Trace a photo',
    steps: [
      'Tap **Create**, then **Trace**, and take or choose a photo.',
      'Drag the photo into place, and use its handles to size it.',
      'Tap **Draw a shape**, and draw over each part, starting with those at the back.',
    ],
    picture: 'A photo on the quilt, ready to draw over.',
    tip: 'The photo is only a guide, and is not in the pattern. Open **Trace** again to hide it or remove it.',
  },
  myFabrics: {
    title: 'Use your own fabric',
    steps: [
      'Tap **Fabric**, then **My fabrics**, then **Add a fabric**.',
      'Lay the cloth flat in daylight, and photograph it from straight above.',
      'Crop a square, name it, and say how wide that square is on the cloth.',
    ],
    picture: 'Your fabrics have a shelf of their own.',
    tip: 'The pattern says how much of it you need. A kit leaves it out.',
  },
  myMotifs: {
    title: 'Keep a motif for other quilts',
    steps: [
      'Select anything on your quilt.',
      'Tap **Shape**, then **Save motif**, and give it a name.',
      'In any quilt, tap **Motifs**, then **My motifs**, to use it again.',
    ],
    picture: 'Saving a portrait that was made from a photo.',
    tip: 'If you have a drawing as an SVG file, sign in and tap **Import an SVG** in My motifs.',
  },
} satisfies Record<string, HelpTopic>;
