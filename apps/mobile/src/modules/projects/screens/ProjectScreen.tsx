import type { ScreenProps } from "../../../navigation/routes";
import { ProjectPane } from "../components/ProjectPane";

export function ProjectScreen({ navigation, route }: ScreenProps<"Project">) {
  const { projectId } = route.params;
  return (
    <ProjectPane
      key={projectId}
      projectId={projectId}
      hasNativeHeader
      onOpenProject={(projectId) => navigation.setParams({ projectId })}
      onLeave={() => navigation.goBack()}
    />
  );
}
