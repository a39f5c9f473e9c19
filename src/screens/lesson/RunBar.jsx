import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../../hooks/useLearner';
import IconButton from '../../ui/components/IconButton';
import Meter from '../../ui/components/Meter';
import { layout } from '../../ui/stylesheets/layout';
import { colors, space } from '../../ui/stylesheets/theme';
import HeartsChip from '../hearts/HeartsChip';
import ReportButton from './ReportButton';

const RunMeter = ({ run }) => {
  const { t } = useTranslation();
  const total = run.steps.length;
  return (
    <Meter
      label={t('lesson.progress')}
      value={total - useLive(() => run.left().length)}
      max={total}
      color={colors.green}
      style={layout.fill}
    />
  );
};

const RunBar = ({ run, step }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layout.column, layout.row, styles.bar]}>
      <IconButton
        icon="close"
        label={t('lesson.leave')}
        onPress={navigation.goBack}
      />
      <RunMeter run={run} />
      <HeartsChip bare />
      <ReportButton key={run.steps.indexOf(step)} step={step} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: space.xs, paddingVertical: space.xs },
});

export default RunBar;
