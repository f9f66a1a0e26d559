import { Card, Column, Notice, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';

export default function ImportFailure({ fileName, failure }) {
  const { t, describeFailure } = useI18n();
  const { problems = [], problemCount: count } = failure.body ?? {};

  return (
    <>
      <Notice tone="danger" title={fileName} message={describeFailure(failure).message} />
      {problems.length > 0 && (
        <Card caption={t('admin.import.problemCount', { count })}>
          <Column>
            {problems.map(({ row, column, value, message }, index) => (
              <Column key={index} gap="xs" testID="import-problem">
                <Text strong>
                  {t('admin.import.cell', { row, column })}
                  {value ? <Text color="danger">{` · ${value}`}</Text> : null}
                </Text>
                <Text color="textQuiet">{message}</Text>
              </Column>
            ))}
            {count > problems.length && (
              <Text color="textQuiet">
                {t('admin.import.firstProblems', { shown: problems.length })}
              </Text>
            )}
          </Column>
        </Card>
      )}
    </>
  );
}
