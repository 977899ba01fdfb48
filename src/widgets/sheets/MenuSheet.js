import { ScrollView } from 'react-native';

import { IconTile } from '../display/IconTile';
import { ListRow } from '../layout/ListRow';
import { BottomSheet } from './BottomSheet';

/**
 * A list of commands. Choosing one closes the sheet and then runs it.
 *
 * @param {object} props
 * @param {{ icon: string, label: string, description?: string, isDestructive?: boolean, onPress: () => void }[]} props.commands
 */
export const MenuSheet = ({ isOpen, onClose, title, commands }) => (
  <BottomSheet isOpen={isOpen} onClose={onClose} title={title} isScrollable={false}>
    <ScrollView>
      {commands.map(({ icon, label, description, isDestructive, onPress }) => {
        const tone = isDestructive ? 'missing' : undefined;
        const closeAndRun = () => {
          onClose();
          onPress();
        };
        return (
          <ListRow
            key={label}
            aria-label={label}
            leading={<IconTile name={icon} tone={tone} />}
            title={label}
            titleColor={tone}
            subtitle={description}
            subtitleLineCount={3}
            trailing={null}
            onPress={closeAndRun}
          />
        );
      })}
    </ScrollView>
  </BottomSheet>
);
