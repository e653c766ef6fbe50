import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { IconButton } from '../Button';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  hint?: string;
  onPress: () => unknown;
  /** Marks the action as destructive and asks before running it. */
  confirmation?: Confirmation;
  /** Called while the menu is open. A reason disables the action and is shown below its label. */
  getDisabledReason?: () => string | null;
}

interface MenuProps {
  title: string;
  actions: MenuAction[];
}

export function MenuSheet({
  title,
  actions,
  onClose,
}: MenuProps & { onClose: () => void }): ReactElement {
  const [pendingAction, setPendingAction] = useState<MenuAction | null>(null);

  function selectAction(action: MenuAction): unknown {
    if (action.confirmation) {
      return setPendingAction(action);
    }
    onClose();
    return action.onPress();
  }

  function renderAction(action: MenuAction): ReactElement {
    const rowProps = { title: action.label, icon: action.icon };
    const disabledReason = action.getDisabledReason?.();
    return disabledReason ? (
      <ListRow key={action.label} {...rowProps} tone="neutral" subtitle={disabledReason} />
    ) : (
      <ListRow
        key={action.label}
        {...rowProps}
        tone={action.confirmation ? 'error' : 'success'}
        subtitle={action.hint}
        trailing={null}
        onPress={() => selectAction(action)}
      />
    );
  }

  if (pendingAction?.confirmation) {
    return (
      <ConfirmSheet
        {...pendingAction.confirmation}
        onConfirm={pendingAction.onPress}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View>{actions.map(renderAction)}</View>
    </Sheet>
  );
}

interface MenuButtonProps extends MenuProps {
  /** Read by screen readers. Distinguishes several menus on one screen. */
  label?: string;
}

export function MenuButton({ label, ...menuProps }: MenuButtonProps): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={label ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menuProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
