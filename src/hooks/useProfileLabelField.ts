import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextField} from '../components/TextField';
import {parseLabel} from '../lib/profiles/profiles';
import {MAX_LABEL_LENGTH} from '../types/inputLimits';
import type {Profile} from '../types/profile';

interface ProfileLabelField {
  fieldProps: ComponentProps<typeof TextField>;
  /** Calls `onValid` with the normalized label, or shows the error beside the field. */
  submitLabel(): void;
}

export function useProfileLabelField(
  initialLabel: string,
  otherProfiles: readonly Profile[],
  onValid: (label: string) => void,
): ProfileLabelField {
  const {t} = useTranslation();
  const [text, setText] = useState(initialLabel);
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitLabel(): void {
    const result = parseLabel(text, otherProfiles);
    if ('label' in result) {
      onValid(result.label);
    } else if (result.error === 'tooLong') {
      setError(t('common.tooLong', {max: MAX_LABEL_LENGTH}));
    } else {
      setError(t(`profiles.label.${result.error}`));
    }
  }

  return {
    fieldProps: {
      label: t('profiles.label.field'),
      value: text,
      error,
      enterKeyHint: 'done',
      onChangeText: changeText,
      onSubmitEditing: submitLabel,
    },
    submitLabel,
  };
}
