import Emblem from './Emblem';
import Picker from './Picker';
import RowCard from './RowCard';

/** A row that shows a setting's value, and opens its options. */
const PickerRow = ({ icon, placeholder, ...picker }) => (
  <Picker {...picker}>
    {(open, picked) => (
      <RowCard
        leading={<Emblem icon={icon} />}
        title={picker.title}
        subtitle={picked?.title ?? placeholder}
        onPress={open}
      />
    )}
  </Picker>
);

export default PickerRow;
