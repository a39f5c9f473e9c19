import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../ui/components/Button';
import Field from '../../ui/components/Field';
import Sheet from '../../ui/components/Sheet';
import Type from '../../ui/components/Type';

const between = (least, most) =>
  least + Math.floor(Math.random() * (most - least + 1));

// Past the times tables, and easy enough to do in one's head.
const newSum = () => ({ a: between(13, 19), b: between(6, 9) });

/** Keeps a small child from buying by tapping. */
const GrownUpCheck = ({ onPass, onClose }) => {
  const { t } = useTranslation();
  const [sum, setSum] = useState(newSum);
  const [typed, setTyped] = useState('');
  const [hasMissed, setMissed] = useState(false);

  const check = () => {
    if (Number(typed.normalize('NFKC')) === sum.a * sum.b) {
      onPass();
      return;
    }
    setSum(newSum());
    setTyped('');
    setMissed(true);
  };

  return (
    <Sheet
      title={t('premium.check.title')}
      onClose={onClose}
      footer={<Button label={t('common.continue')} onPress={check} />}
    >
      <Type>{t('premium.check.text')}</Type>
      <Field
        label={t('premium.check.question', sum)}
        error={hasMissed && t('premium.check.missed')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={check}
        inputMode="numeric"
        autoComplete="off"
      />
    </Sheet>
  );
};

export default GrownUpCheck;
