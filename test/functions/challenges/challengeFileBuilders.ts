import {buildChallenge} from '../../support/builders';

/** A field that is undefined is left out of the YAML. */
export function buildFileContent(overrides = {}) {
    const generatedFields = {release_at: undefined, updated_at: undefined, hero_image_url: undefined};
    return buildChallenge({...generatedFields, hero_image: 'flatbread.jpg', ...overrides});
}

export function buildChallengeFile(contentOverrides = {}, jpegBytes = Buffer.from('picture')) {
    const content = buildFileContent(contentOverrides);
    return {path: `${content.id}.yaml`, content, jpegBytes, jpegBytesByStepId: new Map()};
}
