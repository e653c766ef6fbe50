import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/fields';
import { FormScreen } from '../../components/forms/FormScreen';
import { ScrollContent } from '../../components/layout/Screen';
import { findViolations } from '../../domain/fieldSchemas';
import { RECORD_FIELD_SCHEMAS } from '../../domain/recordSchemas';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { RouteProps } from '../../routes/types';

export function ProjectFormScreen({ navigation, route }: RouteProps<'ProjectForm'>): ReactElement {
  const { projectId } = route.params;
  const { t } = useLocalization();
  const { userId } = useAccountServices().storage;
  const editor = useRecordEditor('projects', projectId, () => ({
    ownerId: userId,
    name: '',
    site: '',
    client: '',
    notes: '',
    archived: false,
  }));
  const placeholder = t('projects.form.optional');

  return (
    <FormScreen
      title={t(projectId ? 'projects.editProject' : 'projects.newProject')}
      initialValues={editor.initialFields}
      validate={values => findViolations(RECORD_FIELD_SCHEMAS.projects, values)}
      onSubmit={editor.saveFields}
      onSaved={
        projectId
          ? undefined
          : () => navigation.replace('ProjectDetail', { projectId: editor.recordId })
      }>
      <ScrollContent isNarrow>
        <Card>
          <TextField
            name="name"
            icon="road"
            label={t('projects.form.name')}
            autoFocus={!projectId}
          />
          <TextField
            name="site"
            icon="location-dot"
            label={t('projects.form.site')}
            placeholder={placeholder}
          />
          <TextField
            name="client"
            icon="building"
            label={t('projects.form.client')}
            placeholder={placeholder}
            autoCapitalize="words"
          />
          <TextField
            name="notes"
            label={t('projects.form.notes')}
            placeholder={placeholder}
            multiline
          />
        </Card>
      </ScrollContent>
    </FormScreen>
  );
}
