import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import Button, { type ButtonProps } from '../common/buttons/Button';
import IconButton from '../common/buttons/IconButton';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import Sheet from '../common/overlays/Sheet';
import type { GalleryAction } from './galleryActions';
import { useGalleryAction } from './useGalleryAction';

interface ActionButtonProps extends Pick<ButtonProps, 'variant' | 'icon'> {
  readonly action: GalleryAction;
  readonly onDone?: () => void;
}

export function ActionButton({ action, onDone, variant = 'quiet', icon }: ActionButtonProps): ReactElement {
  const [run, busy] = useGalleryAction(onDone);
  const { label, spokenLabel } = action;
  return (
    <Button
      compact
      variant={variant}
      icon={icon}
      label={label}
      spokenLabel={spokenLabel}
      busy={busy}
      onPress={() => run(action)}
    />
  );
}

interface ActionMenuProps {
  /** Names the button for a screen reader. */
  readonly label: string;
  readonly title: string;
  readonly actions: readonly GalleryAction[];
  readonly onDone?: () => void;
}

/** Three dots that open a sheet of rarely used actions. Draws nothing when there are none. */
export function ActionMenu({ label, title, actions, onDone }: ActionMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const [run, busy] = useGalleryAction(onDone);
  if (actions.length === 0) return null;

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(action: GalleryAction): void {
    setIsOpen(false);
    run(action);
  }

  return (
    <>
      <IconButton once icon={Ellipsis} tone="muted" label={label} disabled={busy} onPress={open} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Card rows>
            {actions.map(action => (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                trailing={null}
                onPress={() => choose(action)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
