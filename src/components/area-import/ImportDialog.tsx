import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { EnlargementPreview } from './EnlargementPreview';
import { ShapeList } from './ShapeList';
import type { AreaImport, ImportStep } from './useAreaImport';
import { useImportTexts } from './useImportTexts';

interface ImportDialogProps {
  step: ImportStep;
  areaImport: AreaImport;
}

/** All steps share one dialog, because iOS cannot present a modal while it dismisses another. */
export function ImportDialog({ step, areaImport }: ImportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatErrorMessage } = useImportTexts();
  const { fileName, shapes } = areaImport;

  function getTitle(): string {
    if (step.kind === 'error') return t(`areaImport.errors.${step.code}.title`);
    return t(step.kind === 'selection' ? 'areaImport.chooseShape' : 'areaImport.enlargement.title');
  }

  const footer = step.kind !== 'selection' && (
    <>
      {step.kind === 'confirmation' ? (
        <Button
          label={t('areaImport.enlargement.confirm')}
          onPress={() => areaImport.importVertices(step.vertices)}
        />
      ) : (
        <Button
          label={t('areaImport.chooseAnotherFile')}
          isLoading={areaImport.isLoading}
          onPress={() => void areaImport.pickFile()}
        />
      )}
      {shapes.length > 1 && (
        <Button
          variant="secondary"
          label={t('areaImport.chooseAnotherShape')}
          onPress={areaImport.showShapeList}
        />
      )}
    </>
  );

  return (
    <Dialog title={getTitle()} footer={footer} onClose={areaImport.closeDialog}>
      {fileName !== null && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="document-outline" color="textTertiary" sizePx={14} />
          <Text variant="data" color="textTertiary" numberOfLines={1} className="flex-1">
            {fileName}
          </Text>
        </View>
      )}
      {step.kind === 'selection' && <ShapeList shapes={shapes} onSelect={areaImport.selectShape} />}
      {step.kind === 'confirmation' && <EnlargementPreview {...step} />}
      {step.kind === 'error' && (
        <Text role="alert" color="textSecondary">
          {formatErrorMessage(step.code)}
        </Text>
      )}
    </Dialog>
  );
}
