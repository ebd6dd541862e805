import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const launch = /didFinishLaunchingWithOptions[^{]*\{\n/;

// `accounts` holds each outbox with its drafts and files, and `mmkv` the
// preferences. The caches folder, which iOS may purge, is in no backup anyway.
const exclusion = `    for name in ["accounts", "mmkv"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

`;

/** iOS has no setting for it: the app must mark the folders, which it does at each launch. */
const withoutIosBackups: ConfigPlugin = config =>
  withAppDelegate(config, project => {
    const { contents } = project.modResults;
    if (contents.includes(exclusion)) return project;
    if (!launch.test(contents)) {
      throw new Error('AppDelegate.swift has no launch method to add to');
    }
    project.modResults.contents = contents.replace(launch, `$&${exclusion}`);
    return project;
  });

export default withoutIosBackups;
