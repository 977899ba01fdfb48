import { BottomSheet } from './BottomSheet';
import { OptionList } from './OptionList';

/**
 * Chooses one of `options`, and closes.
 *
 * @param {object} props
 * @param {{ value: string | number | null, label: string, description?: string }[]} props.options
 */
export const OptionSheet = ({ isOpen, onClose, title, options, value, onChange }) => {
  const selectValue = selectedValue => {
    onClose();
    onChange(selectedValue);
  };

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} isScrollable={false}>
      <OptionList options={options} value={value} onSelect={selectValue} />
    </BottomSheet>
  );
};
