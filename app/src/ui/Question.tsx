import { useTranslation } from 'react-i18next';
import { Button, type ButtonKind } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  text: string;
  error?: string;
  answers: { label: string; kind?: ButtonKind; busy?: boolean; onPress: () => void }[];
  onCancel: () => void;
}

/** Asks before a step that cannot be undone. `Alert.alert` does nothing on the web. */
export function Question({ title, text, error, answers, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text>{text}</Text>
      <ErrorText error={error} />
      {answers.map((answer) => (
        <Button key={answer.label} {...answer} />
      ))}
      <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
