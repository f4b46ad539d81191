import { compact } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { closeSheet, showErrorToast, showSheet } from '@/state/overlay-store';
import { useTheme } from '@/theme/theme';
import { Button, type ButtonProps } from './button';
import { RowGroup } from './card';
import { ListRow, type RowContentProps } from './list-row';

export interface MenuItem extends RowContentProps {
  onPress: () => unknown;
  /** For an item that shows its progress in the menu. */
  keepsMenuOpen?: boolean;
}

async function selectMenuItem(item: MenuItem): Promise<void> {
  if (!item.keepsMenuOpen) closeSheet();
  try {
    await item.onPress();
  } catch (error) {
    showErrorToast(error);
  }
}

/** For large text, rows wrap and have no icons, so dividers separate them. */
function MenuRows({ children }: PropsWithChildren) {
  const { isLargeText } = useTheme();
  return <View className="-mx-3">{isLargeText ? <RowGroup>{children}</RowGroup> : children}</View>;
}

/** Shows a sheet of actions. Falsy items are omitted, so callers can write `condition && item`. */
export function showMenu(title: string, items: (MenuItem | false | undefined)[]): void {
  const rows = compact(items).map((item) => (
    <ListRow key={item.title} trailing={null} {...item} onPress={() => void selectMenuItem(item)} />
  ));
  showSheet({ title, body: <MenuRows>{rows}</MenuRows> });
}

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  variant?: ButtonProps['variant'];
  onConfirm: () => unknown;
}

/** Asks before an action. The sheet stays open if onConfirm rejects. */
export function showConfirmation({
  title,
  message,
  confirmLabel,
  variant = 'destructive',
  onConfirm,
}: Confirmation): void {
  async function confirmAction(): Promise<void> {
    await onConfirm();
    closeSheet();
  }
  showSheet({
    title,
    message,
    body: <Button variant={variant} label={confirmLabel} onPress={confirmAction} />,
  });
}
