export class FakeStorage {
    items = new Map();
    writeCount = 0;

    getItem = key => this.items.get(key) ?? null;

    setItem = (key, value) => {
        this.writeCount += 1;
        this.items.set(key, value);
    };

    removeItem = key => this.items.delete(key);
}
