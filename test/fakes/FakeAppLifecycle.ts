import {createEmitter} from '../../src/platform/subscription';

export class FakeAppLifecycle {
    changes = createEmitter();
    isInForeground = true;

    isForeground = () => this.isInForeground;
    subscribeToForeground = this.changes.subscribe;

    setForeground(isForeground) {
        this.isInForeground = isForeground;
        this.changes.emit(isForeground);
    }
}
