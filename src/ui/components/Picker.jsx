import { useState } from 'react';
import Options from './Options';
import Sheet from './Sheet';

/** A sheet of options, opened by the control that `children(open, picked)` gives. */
const Picker = ({ title, options, value, onChange, children }) => {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const pick = next => {
    close();
    onChange(next);
  };
  return (
    <>
      {children(
        () => setOpen(true),
        options.find(option => option.value === value),
      )}
      {isOpen && (
        <Sheet title={title} onClose={close}>
          <Options
            label={title}
            options={options}
            value={value}
            onChange={pick}
          />
        </Sheet>
      )}
    </>
  );
};

export default Picker;
