import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {IconButton} from '../../components/IconButton';
import {PendingChangeNotice} from '../../components/PendingChangeNotice';
import {PlatformIcon} from '../../components/PlatformIcon';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {getPlatformConfig} from '../../lib/config/appConfig';
import {useConfig} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import {RULE_ICONS} from '../../styles/ruleIcons';
import {customRuleSchema} from '../../types/customRule';
import {MAX_RULE_COUNT, MAX_RULE_LENGTH} from '../../types/inputLimits';
import {useRuleForm} from './useRuleForm';

const RULE_KINDS = customRuleSchema.shape.kind.options;
const EXAMPLE_PATTERNS = {pathPrefix: '/trending', cssSelector: '#comments'};

export function RuleEditorScreen({route}: RouteProps<'RuleEditor'>): ReactNode {
  const {platformId, ruleId} = route.params;
  const {t} = useTranslation();
  const platform = getPlatformConfig(useConfig(), platformId).name;
  const form = useRuleForm(platformId, ruleId);
  const {kind, initialRule} = form;
  const errorMessage =
    form.error &&
    t(`rules.errors.${form.error}`, {
      platform,
      maxLength: MAX_RULE_LENGTH,
      maxCount: MAX_RULE_COUNT,
    });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(ruleId ? 'rules.editRule' : 'rules.newRule')}
          exit="close"
          trailing={
            ruleId ? (
              <IconButton
                icon={faTrash}
                label={t('rules.delete')}
                onPress={form.deleteRule}
              />
            ) : (
              <PlatformIcon platformId={platformId} />
            )
          }
        />
      }
      footer={<Button label={t('rules.save')} onPress={form.saveRule} />}>
      <PendingChangeNotice
        kind="customRule"
        recordId={initialRule.id}
        name={initialRule.pattern}
      />
      <SegmentedControl
        label={t('rules.kindLabel')}
        options={RULE_KINDS.map(value => ({
          value,
          label: t(`rules.kinds.${value}.name`),
          icon: RULE_ICONS[value],
        }))}
        value={kind}
        onChange={form.setKind}
      />
      <TextField
        label={t(`rules.kinds.${kind}.label`)}
        value={form.text}
        placeholder={EXAMPLE_PATTERNS[kind]}
        error={errorMessage}
        autoFocus={!ruleId}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode={kind === 'pathPrefix' ? 'url' : 'text'}
        enterKeyHint="done"
        onChangeText={form.setText}
        onSubmitEditing={form.saveRule}
      />
      <Text variant="caption" color="onSurfaceVariant">
        {t(`rules.kinds.${kind}.hint`, {platform})}
      </Text>
      {form.pattern !== null && (
        <Banner
          icon={RULE_ICONS[kind]}
          tone="success"
          title={t(`rules.kinds.${kind}.effect`)}
          message={form.pattern}
        />
      )}
      <DiscardGuard hasChanges={form.hasChanges} isFinished={form.isFinished} />
    </Screen>
  );
}
