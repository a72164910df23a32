export class FakePermissions {
    statuses = {camera: 'granted', notifications: 'granted'};
    /** The status that results from the system's prompt. */
    promptResult = 'granted';

    checkPermission = async name => this.statuses[name];

    requestPermission = jest.fn(async name => {
        if (this.statuses[name] === 'requestable') {
            this.statuses[name] = this.promptResult;
        }
        return this.statuses[name];
    });

    openSettings = jest.fn(async () => {});
}
