import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FREE_BOOK } from '../../../rules/premium.js';
import Button from '../../ui/components/Button';
import Icon from '../../ui/components/Icon';
import Scroll from '../../ui/components/Scroll';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';

/** Stands in for a remembered place once Premium has ended. */
const LockedBook = ({ book, onOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Scroll contentStyle={layout.centred}>
      <Icon name="book-lock" size={56} color={colors.gold} />
      <Type variant="heading" role="heading" centred>
        {t('reader.locked.title', { book: t(`books.${book}`) })}
      </Type>
      <Type color={colors.muted} centred>
        {t('reader.locked.body')}
      </Type>
      <Button
        label={t('reader.locked.unlock')}
        onPress={() => navigation.navigate('Paywall')}
      />
      <Button
        tone="quiet"
        label={t('reader.locked.readFree')}
        onPress={() => onOpen({ book: FREE_BOOK, chapter: 1 })}
      />
    </Scroll>
  );
};

export default LockedBook;
