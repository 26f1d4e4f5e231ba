import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './runTool';

type ApiPatterns = Record<string, RegExp>;

/** The App Store refuses a binary that references one of these APIs without the key (ITMS-90683). */
const INFO_PLIST_KEYS: ApiPatterns = {
  NSBluetoothAlwaysUsageDescription: /\bCB(Central|Peripheral)Manager\b/,
  NSCalendarsFullAccessUsageDescription: /\bEKEventStore\b/,
  NSCameraUsageDescription: /\bAVCaptureDevice\b/,
  NSContactsUsageDescription: /\bCNContactStore\b/,
  NSFaceIDUsageDescription: /\bLAContext\b/,
  NSLocalNetworkUsageDescription: /\b(GCDAsyncSocket|NWConnection)\b/,
  NSLocationWhenInUseUsageDescription: /\bCLLocationManager\b/,
  NSMicrophoneUsageDescription: /\b(AVAudioRecorder|requestRecordPermission)\b/,
  NSMotionUsageDescription: /\bCM(MotionActivityManager|Pedometer)\b/,
  NSPhotoLibraryUsageDescription: /\bPH(PhotoLibrary|Asset)\b/,
  NSSpeechRecognitionUsageDescription: /\bSFSpeechRecognizer\b/,
  NSUserTrackingUsageDescription: /\bATTrackingManager\b/,
};

/** The same for the privacy manifest's required reason APIs (ITMS-91053). */
const MANIFEST_CATEGORIES: ApiPatterns = {
  NSPrivacyAccessedAPICategoryActiveKeyboards: /\bactiveInputModes\b/,
  NSPrivacyAccessedAPICategoryDiskSpace:
    /systemFreeSize|volumeAvailableCapacity|\bf?statv?fs\(/i,
  NSPrivacyAccessedAPICategoryFileTimestamp: /(creation|modification)Date/i,
  NSPrivacyAccessedAPICategorySystemBootTime:
    /\b(systemUptime|mach_absolute_time)\b/,
  NSPrivacyAccessedAPICategoryUserDefaults: /\b(NS)?UserDefaults\b/,
};

const APPLE_SOURCE_PATH = /^(ios|apple)\/.*\.(m|mm|swift)$/;

function readAppleSources(libraryName: string): string {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', libraryName);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => APPLE_SOURCE_PATH.test(filePath))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'))
    .join('\n');
}

function listMissingDeclarations(
  fileName: string,
  patterns: ApiPatterns,
  sources: string,
): string[] {
  const declarations = readFileSync(
    path.join(PROJECT_DIRECTORY, 'ios/Keyloupe', fileName),
    'utf8',
  );
  return Object.entries(patterns)
    .filter(([, pattern]) => pattern.test(sources))
    .filter(([name]) => !declarations.includes(`>${name}<`))
    .map(([name]) => `${name} in ${fileName}`);
}

export function checkPrivacyDeclarations(libraries: string[]): void {
  const problems = libraries.flatMap((name) => {
    const sources = readAppleSources(name);
    return [
      ...listMissingDeclarations('Info.plist', INFO_PLIST_KEYS, sources),
      ...listMissingDeclarations(
        'PrivacyInfo.xcprivacy',
        MANIFEST_CATEGORIES,
        sources,
      ),
    ].map((declaration) => `${name} needs ${declaration}`);
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('ios: each privacy API of a linked library is declared');
}
