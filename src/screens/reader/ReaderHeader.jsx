import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditionOptions } from '../../hooks/useEditions';
import { useProfile } from '../../hooks/useLearner';
import { useAccount } from '../../hooks/useServices';
import Chip from '../../ui/components/Chip';
import Header from '../../ui/components/Header';
import IconButton from '../../ui/components/IconButton';
import Picker from '../../ui/components/Picker';
import GoToSheet from './GoToSheet';
import { TEXT_SIZES } from './textSizes';

const ReaderHeader = ({ edition, textSize, onResize, onOpen }) => {
  const { t } = useTranslation();
  const { record } = useAccount();
  const [isTyping, setTyping] = useState(false);

  return (
    <Header title={t('tabs.bible')}>
      <Picker
        title={t('bibles.title')}
        options={useEditionOptions()}
        value={useProfile('translation')}
        onChange={translation =>
          record('profileChanged', { changes: { translation } })
        }
      >
        {open => (
          <Chip
            icon="translate"
            value={edition.id}
            label={t('reader.chooseTranslation', {
              name: `${edition.id}, ${edition.name}`,
            })}
            onPress={open}
          />
        )}
      </Picker>
      <Picker
        title={t('reader.textSize')}
        options={Object.keys(TEXT_SIZES).map(value => ({
          value,
          title: t(`reader.sizes.${value}`),
        }))}
        value={textSize}
        onChange={onResize}
      >
        {open => (
          <IconButton
            icon="format-size"
            label={t('reader.textSize')}
            onPress={open}
          />
        )}
      </Picker>
      <IconButton
        icon="magnify"
        label={t('reader.goTo.title')}
        onPress={() => setTyping(true)}
      />
      {isTyping && (
        <GoToSheet
          edition={edition}
          onOpen={onOpen}
          onClose={() => setTyping(false)}
        />
      )}
    </Header>
  );
};

export default ReaderHeader;
