import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '../../components/overlay/MenuButton';
import { useDeleteAction } from '../../components/overlay/useDeleteAction';
import type { Project } from '../../domain/records';
import { showToast } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useRepository } from '../../hooks/useRecords';

export function useProjectMenuActions(project: Project): MenuAction[] {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const repository = useRepository();
  const deleteAction = useDeleteAction('projects', project, {
    label: t('projects.deleteProject'),
    message: t('projects.deleteProjectMessage'),
    onDeleted: () => navigation.navigate('ProjectList', undefined, { pop: true }),
  });

  function toggleArchived(): void {
    repository.updateRecord('projects', project.id, { archived: !project.archived });
    showToast('success', t(project.archived ? 'projects.restored' : 'projects.archived'));
  }

  return [
    {
      label: t('projects.editProject'),
      icon: 'pen',
      onPress: () => navigation.navigate('ProjectForm', { projectId: project.id }),
    },
    {
      label: t(project.archived ? 'projects.restore' : 'projects.archive'),
      icon: project.archived ? 'box-open' : 'box-archive',
      onPress: toggleArchived,
    },
    deleteAction,
  ];
}
