import {buildDiscardConfirmation} from '../../../src/components/submissions/draftText';
import {createEditDraft} from '../../../src/entities/draft';
import {describeChoice} from '../../../src/screens/Submit/conflictText';
import {buildPhoto, buildSubmission} from '../../support/submissionBuilders';

const PHOTOS = [buildPhoto(), buildPhoto({photo_id: 'photo-2'})];

function buildRebasedDraft(visibility, photoCount) {
    return {...createEditDraft(buildSubmission({visibility, photos: PHOTOS})), photos: PHOTOS.slice(0, photoCount)};
}

test.each([
    [2, 'public', 'The other version will be replaced.'],
    [1, 'private', 'The other version will be replaced, and 1 photo deleted.'],
    [0, 'private', 'The other version will be replaced, and 2 photos deleted.'],
    [0, 'public', 'The earlier post will be deleted, with its photos, reactions and comments.'],
])(
    'describeChoice for a draft with %d of the 2 photos of a %s version says "%s"',
    (photoCount, visibility, expected) => {
        expect(describeChoice('phone', buildRebasedDraft(visibility, photoCount))).toBe(expected);
    },
);

test('buildDiscardConfirmation does not promise the comments of a submission that may have been replaced', () => {
    const savedDraft = {...buildRebasedDraft('public', 1), id: 'draft-1'};

    expect(buildDiscardConfirmation(savedDraft, [], false).message).toBe(
        'Your post goes back to how it was, but its reactions and comments may already be gone. Visible to: Everyone.',
    );
});
