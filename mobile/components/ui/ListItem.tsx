import type { ReactElement } from 'react';
import type { AccessibilityProps } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, RowBody } from './Row';
import { Touchable } from './Touchable';

interface ListItemProps extends AccessibilityProps {
  title: string;
  description?: string;
  icon?: IconName;
  isHighlighted?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
}

export function ListItem({
  title,
  description,
  icon = 'chevron-forward',
  isHighlighted,
  ...touchableProps
}: ListItemProps): ReactElement {
  return (
    <Touchable {...touchableProps}>
      <Card isHighlighted={isHighlighted}>
        <Row>
          <RowBody>
            <AppText variant="strong">{title}</AppText>
            {description ? (
              <AppText variant="caption" color="muted">
                {description}
              </AppText>
            ) : null}
          </RowBody>
          <Icon name={icon} size={22} />
        </Row>
      </Card>
    </Touchable>
  );
}

type OptionItemProps = Pick<ListItemProps, 'title' | 'description' | 'onPress'> & {
  isSelected: boolean;
};

/** A `ListItem` that acts as a radio button. */
export function OptionItem({ isSelected, ...itemProps }: OptionItemProps): ReactElement {
  return (
    <ListItem
      role="radio"
      isRepeatable
      aria-checked={isSelected}
      icon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      isHighlighted={isSelected}
      {...itemProps}
    />
  );
}
