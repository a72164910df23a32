import {type ComponentType} from 'react';
import {type Navigator} from '../navigation/navigator';
import {type Router} from '../navigation/router';
import {type DateTimePickerProps} from '../platform/dateTimePicker';
import {type Dialogs} from '../platform/dialogs';
import {type FileStore} from '../platform/fileStore';
import {type GoogleSignIn} from '../platform/googleSignIn';
import {type ImageResizer} from '../platform/imageResizer';
import {type PagerProps} from '../platform/pager';
import {type Permissions} from '../platform/permissions';
import {type PhotoPicker} from '../platform/photoPicker';
import {type PushService} from '../platform/pushService';
import {type SharedResource} from '../platform/sharedResource';
import {type KeyValueStorage} from '../platform/storage';
import {
    type AppConfig,
    type AppLifecycle,
    type Clipboard,
    type ClockSettings,
    type Links,
    type NetworkMonitor,
    type Sharing,
} from '../platform/system';
import {type FirebaseClient} from './firebase';
import {type MediaStore} from './mediaStore';

/** What an entry point passes to `startApp`. */
export interface Dependencies {
    appLifecycle: AppLifecycle;
    clipboard: Clipboard;
    clockSettings: ClockSettings;
    config: AppConfig;
    DateTimePicker: ComponentType<DateTimePickerProps>;
    dialogs: Dialogs;
    fileStore: FileStore;
    firebase: FirebaseClient;
    googleSignIn: GoogleSignIn;
    imageResizer: ImageResizer;
    /** Keeps the display on. */
    keepAwake: SharedResource;
    links: Links;
    navigator: Navigator;
    networkMonitor: NetworkMonitor;
    Pager: ComponentType<PagerProps>;
    permissions: Permissions;
    photoPicker: PhotoPicker;
    pushService: PushService;
    sharing: Sharing;
    storage: KeyValueStorage;
    /** Loops the timer's sound, in silent mode too. */
    timerSound: SharedResource;
    /** Repeats an alarm pattern. */
    vibration: SharedResource;
}

/** `Dependencies` and what `startApp` builds on them. */
export interface AppDependencies extends Dependencies {
    mediaStore: MediaStore;
    router: Router;
    /** Starts a session or reauthenticates the current one, unless the user cancels. Rejects when the sign-in fails. */
    signIn(): Promise<void>;
    /** Ends the session and erases the user's data from the phone. Needs no network. */
    signOut(): void;
}
