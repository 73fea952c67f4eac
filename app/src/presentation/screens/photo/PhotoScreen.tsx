import { applyFabric, boxHeight, boxWidth, type Box, type OwnMotif } from '@pressleaf/core';
import { workingSize } from '@pressleaf/core/photo';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { stepLabel } from '../../../domain/editor/stepNames';
import { largestCrop } from '../../../domain/photo/crop';
import { PhotoMaker } from '../../../domain/photo/PhotoMaker';
import { photoSizeIn, placePhoto } from '../../../domain/photo/placePhoto';
import { services, type Picture } from '../../../domain/services';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Screen from '../../components/common/layout/Screen';
import LoadingState from '../../components/common/status/LoadingState';
import CropStep, { type Framing } from '../../components/photo/CropStep';
import LookStep, { firstLook } from '../../components/photo/LookStep';
import SubjectStep from '../../components/photo/SubjectStep';
import { useCatalog } from '../../hooks/useCatalog';
import { useDesignName } from '../../hooks/useDesigns';
import { useEditor, type EditorProps } from '../../hooks/useEditor';
import { useOpenDesign } from '../../hooks/useOpenDesign';
import { photoStrings } from '../../strings/photo';

interface StepsProps extends EditorProps {
  readonly picture: Picture;
  readonly onAdded: () => void;
}

function PhotoSteps({ editor, picture, onAdded }: StepsProps): ReactElement {
  const design = useEditor(editor, state => state.design);
  const { myFabrics } = useCatalog();
  const blockAspect = design.blockWidthIn / design.blockHeightIn;
  const [step, setStep] = useState<'crop' | 'subject' | 'look'>('crop');
  const [framing, setFraming] = useState<Framing>({ aspect: blockAspect, crop: largestCrop(picture, blockAspect) });
  const [look, setLook] = useState(firstLook(design.backgroundFabricId));
  const [maker] = useState(() => new PhotoMaker());
  const studiedCrop = useRef<Box>(null);
  useEffect(() => () => maker.cancel(), [maker]);

  const { crop } = framing;
  const cropSize = { width: boxWidth(crop), height: boxHeight(crop) };
  const size = photoSizeIn(design, cropSize);
  const pixels = workingSize(cropSize, Math.max(size.widthIn, size.heightIn));

  function stepBack(): void {
    maker.cancel();
    maker.set({ layers: null, error: null });
    setStep(step === 'look' ? 'subject' : 'crop');
  }
  usePreventRemove(step !== 'crop', stepBack);

  function study(): void {
    // Coming back to an unchanged crop keeps the subject and the brushwork.
    if (studiedCrop.current !== crop || !maker.state.whole)
      void maker.open(services().pictures.readPixels(picture, crop, pixels));
    studiedCrop.current = crop;
    setStep('subject');
  }

  function add(finished: OwnMotif): void {
    const label = stepLabel('add', finished.motif.title);
    const wasAdded = editor.edit(label, context => {
      const backed = applyFabric({ ...context, selection: { kind: 'background' } }, look.backgroundFabricId, 'part');
      return placePhoto(backed.design, finished, size, context.newId);
    });
    if (wasAdded) onAdded();
  }

  const photo = { maker, pixels, cropped: { picture, crop } };
  switch (step) {
    case 'crop':
      return (
        <CropStep picture={picture} blockAspect={blockAspect} framing={framing} onChange={setFraming} onNext={study} />
      );
    case 'subject':
      return <SubjectStep {...photo} onBack={stepBack} onNext={() => setStep('look')} />;
    case 'look':
      return <LookStep {...photo} size={size} myFabrics={myFabrics} look={look} onChange={setLook} onFinished={add} />;
  }
}

/** Makes a photo into a motif, and adds it to the design. The editor underneath follows the change. */
export default function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactElement {
  const { designId, picture } = route.params;
  const opened = useOpenDesign(designId);
  const [added, setAdded] = useState(false);
  // The design may also be deleted on another device, or its account signed out.
  const isOver = useDesignName(designId) === undefined || opened.status === 'unreadable' || added;
  useEffect(() => {
    if (isOver) navigation.goBack();
  }, [isOver, navigation]);

  if (opened.status === 'open' && !isOver)
    return <PhotoSteps editor={opened.editor} picture={picture} onAdded={() => setAdded(true)} />;
  return (
    <Screen title={photoStrings.motifTitle}>
      <LoadingState />
    </Screen>
  );
}
