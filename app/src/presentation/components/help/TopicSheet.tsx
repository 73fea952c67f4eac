import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { helpStrings, helpTopics, type HelpTopicId } from '../../strings/help';
import { colors, fonts, radius, space } from '../../theme';
import Text from '../common/basics/Text';
import ButtonPair from '../common/buttons/ButtonPair';
import Card from '../common/cards/Card';
import Sheet from '../common/overlays/Sheet';
import { PICTURE_ASPECT, TOPIC_ART } from './topicArt';

interface Props {
  readonly id: HelpTopicId;
  readonly onBack: () => void;
  readonly onCloseHelp: () => void;
}

/** Clearly narrower than the screen, so that nobody takes the picture's buttons for real ones. */
const PICTURE_WIDTH = 240;

function TextWithBold({ text }: { readonly text: string }): ReactElement {
  return (
    <Text style={styles.sentence}>
      {text.split('**').map((part, index) => (
        <Text key={index} style={index % 2 === 1 && styles.bold}>
          {part}
        </Text>
      ))}
    </Text>
  );
}

export default function TopicSheet({ id, onBack, onCloseHelp }: Props): ReactElement {
  const { title, steps, picture, tip } = helpTopics[id];
  const footer = (
    <ButtonPair
      even
      secondary={{ label: helpStrings.allTopics, onPress: onBack }}
      primary={{ label: helpStrings.close, onPress: onCloseHelp }}
    />
  );
  return (
    <Sheet title={title} onClose={onBack} footer={footer}>
      <View role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step} role="listitem" style={styles.step}>
            <Text variant="heading" tone="accent" style={styles.number}>
              {index + 1}
            </Text>
            <TextWithBold text={step} />
          </View>
        ))}
      </View>
      <View style={styles.figure}>
        <View aria-hidden style={styles.frame}>
          <Image source={TOPIC_ART[id].picture} loading="eager" style={styles.picture} />
        </View>
        <Text variant="small" tone="muted" centered>
          {picture}
        </Text>
      </View>
      <Card style={styles.tip}>
        <Text variant="heading">{helpStrings.tip}</Text>
        <TextWithBold text={tip} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md },
  step: { flexDirection: 'row', gap: space.sm },
  number: { flexShrink: 0, minWidth: space.lg },
  sentence: { flexShrink: 1 },
  bold: { fontFamily: fonts.strong, color: colors.accent },
  figure: { alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  frame: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1, borderColor: colors.outline },
  picture: { width: PICTURE_WIDTH, aspectRatio: PICTURE_ASPECT },
  tip: { gap: space.xs },
});
