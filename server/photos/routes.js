import { Router } from 'express';
import { isId } from '../../core/fields.js';
import { photoPathFor } from '../../core/photos.js';
import { requireEntitlement } from '../entitlement/routes.js';
import { badRequest, notFound } from '../errors.js';
import { findPhoto, savePhoto } from './photos.js';
import { checkJpeg, receivePhoto } from './upload.js';

export const photoRoutes = (services) =>
  Router()
    .post('/', requireEntitlement(services), receivePhoto, async (req, res) => {
      if (!req.file) throw badRequest('Send the parts "id" and "photo", as multipart/form-data.');
      if (!isId(req.body.id)) throw badRequest('id must be a lower-case UUID.');
      await checkJpeg(req.file.buffer);
      await services.db.transaction((sql) =>
        savePhoto(sql, req.userId, req.body.id, req.file.buffer),
      );
      res.json({ storagePath: photoPathFor(req.body.id) });
    })
    .get('/:id', async (req, res) => {
      const jpeg = isId(req.params.id) && (await findPhoto(services.db, req.userId, req.params.id));
      if (!jpeg) throw notFound('There is no such photo.');
      res
        .type('jpeg')
        .vary('Authorization')
        .set('Cache-Control', 'private, max-age=31536000, immutable')
        .send(jpeg);
    });
