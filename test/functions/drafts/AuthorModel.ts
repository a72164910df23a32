/**
 * What an author can expect of the server, from what they did and what their phones told them. Every change of a form
 * types a reflection of its own, so a reflection identifies a version.
 */
export class AuthorModel {
    /** The saves and deletions. `replacedTexts` are the reflections that the author saw and chose to replace. */
    changes = [];
    /** The reflections that the author gave up in a conflict. */
    declinedTexts = new Set();
    /** The reflections that the author typed over, or whose draft they discarded or deleted. */
    overwrittenTexts = new Set();
    /** The cooks that the author finished on either phone, oldest first. */
    finishedCookIds = new Set();
    /** The step to which the author last moved each cook. */
    stepsByCookId = new Map();
    /** Every version that the server has held. */
    serverVersions = [];

    addChange(change) {
        this.changes.push({...change, isAcknowledged: false, isDiscarded: false});
    }

    setDiscarded(draftId, isDiscarded) {
        this.getSaves()
            .filter(save => save.draftId === draftId)
            .forEach(save => (save.isDiscarded = isDiscarded));
    }

    getSaves() {
        return this.changes.filter(change => change.content !== null);
    }

    /** Returns the reflections that `changes` replace, with those that these had replaced in turn. */
    getReplacedTexts(changes) {
        const texts = new Set(changes.flatMap(change => change.replacedTexts));
        for (const text of texts) {
            this.getSaves()
                .filter(save => save.content.reflection === text)
                .forEach(save => save.replacedTexts.forEach(replacedText => texts.add(replacedText)));
        }
        return texts;
    }

    /** Returns the saved reflections that the author never gave up. */
    getRequiredTexts() {
        const keptChanges = this.changes.filter(change => !change.isDiscarded);
        const replacedTexts = this.getReplacedTexts(keptChanges);
        const wasOnServer = text => this.serverVersions.some(version => version.reflection === text);
        return keptChanges
            .flatMap(change => change.content?.reflection ?? [])
            .filter(text => !replacedTexts.has(text) && !this.declinedTexts.has(text))
            .filter(text => wasOnServer(text) || !this.overwrittenTexts.has(text));
    }

    /** Returns the reflections that the author discarded, or replaced by a change that the server acknowledged. */
    getWithdrawnTexts() {
        const effectiveChanges = this.changes.filter(change => change.isAcknowledged && !change.isDiscarded);
        const discardedSaves = this.getSaves().filter(save => save.isDiscarded);
        return [...this.getReplacedTexts(effectiveChanges), ...discardedSaves.map(save => save.content.reflection)];
    }
}
