import {createEmitter} from '../../src/platform/subscription';

export class FakeLinks {
    incomingUrls = createEmitter();
    initialUrl = null;

    getInitialUrl = async () => this.initialUrl;
    subscribeToUrls = this.incomingUrls.subscribe;
    openUrl = jest.fn(async () => {});
}
