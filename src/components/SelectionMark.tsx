import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon icon={CheckCircleIcon} color="primaryText" size={24} weight="fill" />
  ) : (
    <Icon icon={CircleIcon} color="textMuted" size={24} />
  );
}
