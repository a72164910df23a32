export class FakeStorage {
    items = new Map();
    isFailing = false;
    writeCount = 0;

    getItem = key => this.items.get(key) ?? null;

    setItem = (key, value) => {
        if (this.isFailing) {
            throw new Error(`No space left for key ${key}`);
        }
        this.writeCount += 1;
        this.items.set(key, value);
    };

    removeItem = key => this.items.delete(key);
}
