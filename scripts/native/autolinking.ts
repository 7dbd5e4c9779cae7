import { runTool } from './run-tool';

interface ExpoLinks {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeLinks {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** The Expo modules that a build links, as JSON text. */
export function expoLinks(project: string, platform: 'android' | 'apple'): string {
  return autolink(project, 'resolve', platform);
}

export function androidLibraryFolders(project: string): string[] {
  const expo: ExpoLinks = JSON.parse(expoLinks(project, 'android'));
  const reactNative: ReactNativeLinks = JSON.parse(
    autolink(project, 'react-native-config', 'android'),
  );

  const libraries = [
    ...expo.modules.flatMap((module) => module.projects),
    ...Object.values(reactNative.dependencies).map((library) => library.platforms.android),
  ];
  return libraries.map((library) => library.sourceDir);
}

function autolink(project: string, command: string, platform: string): string {
  return runTool(project, 'expo-modules-autolinking', [command, '--platform', platform, '--json']);
}
