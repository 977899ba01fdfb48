import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getTextContext } from '../../domain/tagEncoding';
import { useDisclosure, useServices, useToast } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { ConfirmSheet, MenuSheet } from '../../widgets';
import { RenameSheet } from './RenameSheet';

export const ListMenu = ({ list, isOpen, onClose, onRemap }) => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { listRepository } = useServices();
  const showToast = useToast();
  const renameSheet = useDisclosure();
  const deleteSheet = useDisclosure();

  const deleteList = async () => {
    await listRepository.deleteList(list.id);
    showToast(t('delete.done'));
    navigation.goBack();
  };

  const commands = [
    { icon: 'pencil-outline', label: t('rename.action'), onPress: renameSheet.open },
    {
      icon: 'table-edit',
      label: t('remap.action'),
      description: t('remap.description'),
      onPress: onRemap,
    },
    {
      icon: 'file-replace-outline',
      label: t('changeSource'),
      description: list.sourceRef,
      onPress: () => navigation.navigate(ROUTE.IMPORT, { listId: list.id }),
    },
    {
      icon: 'delete-outline',
      label: t('common:actions.delete'),
      isDestructive: true,
      onPress: deleteSheet.open,
    },
  ];

  return (
    <>
      <MenuSheet isOpen={isOpen} onClose={onClose} title={list.name} commands={commands} />
      <RenameSheet list={list} isOpen={renameSheet.isOpen} onClose={renameSheet.close} />
      <ConfirmSheet
        isDestructive
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        onConfirm={deleteList}
        icon="delete-outline"
        title={t('delete.title', { name: list.name })}
        message={t('delete.message', {
          count: list.productTotals?.productCount ?? list.rowCount,
          context: getTextContext(list.importOptions),
        })}
        confirmLabel={t('delete.confirm')}
      />
    </>
  );
};
