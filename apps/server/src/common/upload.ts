import {
  type CallHandler,
  type ExecutionContext,
  PayloadTooLargeException,
  UploadedFile,
  UseInterceptors,
  applyDecorators,
} from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";
import { ApiConsumes } from "@nestjs/swagger";
import { catchError } from "rxjs";

import { ApiError, invalidField } from "./api-error";

export interface Upload {
  originalname: string;
  buffer: Buffer;
}

/** For a route that takes a multipart form with one `file`. `what` names it: "An import". */
export function TakesFile(what: string, maxBytes: number): MethodDecorator {
  const nameTheLimit = {
    intercept: (_context: ExecutionContext, next: CallHandler) =>
      next.handle().pipe(
        catchError((error: unknown) => {
          throw error instanceof PayloadTooLargeException
            ? new ApiError(413, "too_large", `${what} can be at most ${maxBytes / 2 ** 20} MB`)
            : error;
        }),
      ),
  };
  const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 64 * 1024 };
  return applyDecorators(
    ApiConsumes("multipart/form-data"),
    UseInterceptors(nameTheLimit, FileInterceptor("file", { limits, defParamCharset: "utf8" })),
  );
}

export const TheFile = (): ParameterDecorator =>
  UploadedFile({
    transform(file?: Upload): Upload {
      if (!file) throw invalidField("file", 'Attach a file, as the form field "file"');
      return file;
    },
  });
