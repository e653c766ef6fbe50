import type { ReactElement } from 'react';
import { MenuSheet } from '../../components/overlay/MenuButton';
import type { Project } from '../../domain/records';
import { useProjectMenuActions } from '../projectForm/useProjectMenuActions';

interface ProjectMenuProps {
  project: Project;
  onClose: () => void;
}

export function ProjectMenu({ project, onClose }: ProjectMenuProps): ReactElement {
  const actions = useProjectMenuActions(project);
  return <MenuSheet title={project.name} actions={actions} onClose={onClose} />;
}
