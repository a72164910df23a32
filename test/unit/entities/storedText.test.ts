import {commentSchema} from '../../../src/entities/comment';
import {stepNoteSchema} from '../../../src/entities/stepNote';
import {submissionSchema} from '../../../src/entities/submission';

test.each([
    ['comment', commentSchema.shape.body],
    ['step note', stepNoteSchema.shape.body],
    ['reflection', submissionSchema.shape.reflection],
])('a stored %s with 200 line breaks is read with one blank line', (_, schema) => {
    expect(schema.parse(`one${'\n'.repeat(200)}two\n\n`)).toBe('one\n\ntwo');
});
