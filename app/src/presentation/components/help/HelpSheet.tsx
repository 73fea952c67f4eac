import { useState, type ReactElement } from 'react';
import { helpStrings, helpTopics, type HelpSectionId, type HelpTopicId } from '../../strings/help';
import Text from '../common/basics/Text';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import Section from '../common/layout/Section';
import Sheet from '../common/overlays/Sheet';
import { TOPIC_ART } from './topicArt';
import TopicSheet from './TopicSheet';

interface Props {
  /** Listed first, for a quilter who asked from that menu. */
  readonly section?: HelpSectionId;
  /** Most answers begin in the editor, so a reader elsewhere is told how to get there. */
  readonly outsideEditor?: boolean;
  readonly onClose: () => void;
}

/** The list of topics. An answer opens over it, so that the list keeps its place. */
export default function HelpSheet({ section, outsideEditor, onClose }: Props): ReactElement {
  const [openId, setOpenId] = useState<HelpTopicId | null>(null);
  const sections = [...helpStrings.sections].sort((a, b) => Number(b.id === section) - Number(a.id === section));
  return (
    <>
      <Sheet title={helpStrings.title} subtitle={helpStrings.subtitle} onClose={onClose}>
        {outsideEditor && <Text tone="muted">{helpStrings.wayToEditor}</Text>}
        {sections.map(({ title, topicIds }) => (
          <Section key={title} title={title}>
            <Card rows>
              {topicIds.map(id => (
                <ListRow
                  key={id}
                  icon={TOPIC_ART[id].icon}
                  title={helpTopics[id].title}
                  onPress={() => setOpenId(id)}
                />
              ))}
            </Card>
          </Section>
        ))}
      </Sheet>
      {openId && <TopicSheet id={openId} onBack={() => setOpenId(null)} onCloseHelp={onClose} />}
    </>
  );
}
