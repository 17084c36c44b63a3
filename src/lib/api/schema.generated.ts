// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/config/capabilities.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Capabilities
         * @description Returns the current config. Pass an announced `version` to bypass cached older ones.
         */
        get: operations["get_capabilities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Receipt
         * @description Checks a receipt with its store. An expired or revoked one returns `pro: false`.
         */
        post: operations["verify_receipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Succeeds without PostgreSQL, so that an outage leaves the config route in service.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Auth:Bearer.Login */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Auth:Bearer.Logout */
        post: operations["logout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/auth/forgot-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset:Forgot Password */
        post: operations["forgot_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset:Reset Password */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/config/platforms/{platform_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Platform File
         * @description Returns a platform's file as of `version`, by default the latest, for editing.
         */
        get: operations["download_platform_file"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/config/dry-run": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Diff Upload
         * @description Validates a platform's file and returns what publishing it would change.
         */
        post: operations["diff_upload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/config/publications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Publications
         * @description Lists the latest 200 publications, newest first.
         */
        get: operations["list_publications"];
        put?: never;
        /**
         * Publish Upload
         * @description Publishes a new version in which the uploaded file replaces its platform's.
         */
        post: operations["publish_upload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/config/publications/{version}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Restore Publication
         * @description Rolls back by publishing the content of `version` as a new version.
         */
        post: operations["restore_publication"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AppLinkRewrite */
        AppLinkRewrite: {
            /** Route */
            route: string;
            /** Url */
            url: string;
        };
        /** BearerResponse */
        BearerResponse: {
            /** Access Token */
            access_token: string;
            /** Token Type */
            token_type: string;
        };
        /** Body_diff_upload */
        Body_diff_upload: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_forgot_password */
        Body_forgot_password: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** Body_login */
        Body_login: {
            /** Grant Type */
            grant_type?: string | null;
            /** Username */
            username: string;
            /**
             * Password
             * Format: password
             */
            password: string;
            /**
             * Scope
             * @default
             */
            scope: string;
            /** Client Id */
            client_id?: string | null;
            /**
             * Client Secret
             * Format: password
             */
            client_secret?: string | null;
        };
        /** Body_publish_upload */
        Body_publish_upload: {
            /**
             * File
             * Format: binary
             */
            file: string;
        };
        /** Body_reset_password */
        Body_reset_password: {
            /** Token */
            token: string;
            /** Password */
            password: string;
        };
        /** Capability */
        Capability: {
            /**
             * Tier
             * @enum {string}
             */
            tier: "free" | "pro";
            /**
             * Status
             * @enum {string}
             */
            status: "available" | "beta" | "unavailable";
            /** Starturl */
            startUrl: string | null;
            /**
             * Signedouturl
             * @description Replaces startUrl in a session without a profile.
             */
            signedOutUrl: string | null;
            /**
             * Requiresprofile
             * @default false
             */
            requiresProfile: boolean;
            /**
             * Useragent
             * @default mobile
             * @enum {string}
             */
            userAgent: "mobile" | "desktop" | "webView";
            platformId: components["schemas"]["PlatformId"];
            purpose: components["schemas"]["Purpose"];
            /** Unavailablereason */
            unavailableReason: string | null;
            unavailableReasonTranslations: components["schemas"]["Translations"] | null;
        };
        /** CapabilityConfig */
        CapabilityConfig: {
            /** Version */
            version: number;
            /** Capabilities */
            capabilities: components["schemas"]["Capability"][];
            /** Platforms */
            platforms: components["schemas"]["PlatformConfig"][];
        };
        /** DryRunResult */
        DryRunResult: {
            platformId: components["schemas"]["PlatformId"];
            /**
             * Diff
             * @description A unified diff against the current file; empty when identical.
             */
            diff: string;
        };
        /** Entitlement */
        Entitlement: {
            /** Pro */
            pro: boolean;
            /** Productid */
            productId: string;
            /**
             * Expiresat
             * @description Null while the first payment is pending.
             */
            expiresAt: string | null;
        };
        /** ErrorModel */
        ErrorModel: {
            /** Detail */
            detail: string | {
                [key: string]: string;
            };
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Error */
            error: string;
            /** Detail */
            detail: string;
            /** Issues */
            issues?: components["schemas"]["ValidationIssue"][] | null;
        };
        /** Health */
        Health: {
            /** Configversion */
            configVersion: number;
        };
        /** HidingRule */
        HidingRule: {
            /**
             * Category
             * @enum {string}
             */
            category: "shortVideoLinks" | "feedLinks" | "recommendations" | "appPrompts";
            /** Selectors */
            selectors: string[];
            /**
             * Routes
             * @description Empty means every route.
             * @default []
             */
            routes: string[];
        };
        /** OfficialApp */
        OfficialApp: {
            /** Iosurl */
            iosUrl: string;
            /** Androidpackages */
            androidPackages: string[];
        };
        /** Pager */
        Pager: {
            /**
             * Routes
             * @description Routes besides singleVideo on which a video pager can open.
             * @default []
             */
            routes: string[];
            /**
             * Selectors
             * @description Pagers other than vertical scroll-snap containers.
             * @default []
             */
            selectors: string[];
        };
        /** PlatformConfig */
        PlatformConfig: {
            id: components["schemas"]["PlatformId"];
            /** Name */
            name: string;
            /**
             * Domains
             * @description Each includes its subdomains.
             */
            domains: string[];
            /** Signinurl */
            signInUrl: string;
            /**
             * Signinuseragent
             * @default mobile
             * @enum {string}
             */
            signInUserAgent: "mobile" | "desktop" | "webView";
            /** Creatorurl */
            creatorUrl: string;
            /**
             * Creatorroutes
             * @description Where a pasted profile link has its {handle}.
             */
            creatorRoutes: string[];
            /**
             * Creatornamespaces
             * @description First path segments that are part of a handle, as in r/pottery.
             * @default []
             */
            creatorNamespaces: string[];
            officialApp: components["schemas"]["OfficialApp"];
            routes: components["schemas"]["Routes"];
            /**
             * Singlevideosource
             * @default messages
             * @enum {string}
             */
            singleVideoSource: "messages" | "anyPage";
            /**
             * @default {
             *       "routes": [],
             *       "selectors": []
             *     }
             */
            pager: components["schemas"]["Pager"];
            /**
             * Noautoplayroutes
             * @default []
             */
            noAutoplayRoutes: string[];
            /**
             * Applinkrewrites
             * @default []
             */
            appLinkRewrites: components["schemas"]["AppLinkRewrite"][];
            /**
             * Hidingrules
             * @default []
             */
            hidingRules: components["schemas"]["HidingRule"][];
        };
        /**
         * PlatformId
         * @enum {string}
         */
        PlatformId: "instagram" | "youtube" | "tiktok" | "threads" | "facebook" | "xiaohongshu" | "reddit" | "x" | "pinterest" | "naver" | "snapchat" | "linkedin";
        /** PublicationSummary */
        PublicationSummary: {
            /** Version */
            version: number;
            /**
             * Source
             * @enum {string}
             */
            source: "deployment" | "upload" | "rollback";
            /**
             * Authoremail
             * @description Null for a deployment.
             */
            authorEmail: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Changedplatformids */
            changedPlatformIds: string[];
        };
        /**
         * Purpose
         * @enum {string}
         */
        Purpose: "search" | "timedBrowse" | "following" | "messages" | "notifications" | "post" | "profile";
        /** Receipt */
        Receipt: {
            /**
             * Store
             * @enum {string}
             */
            store: "apple" | "google";
            /**
             * Productid
             * @example errand_pro_monthly
             */
            productId: string;
            /**
             * Token
             * @description The StoreKit 2 signed transaction, or the Play purchase token.
             */
            token: string;
        };
        /**
         * Routes
         * @description In order of precedence, except that a route with a query condition is tried first.
         */
        Routes: {
            /**
             * Signinrefused
             * @default []
             */
            signInRefused: string[];
            /** Signin */
            signIn: string[];
            /**
             * Redirector
             * @default []
             */
            redirector: string[];
            /**
             * Applink
             * @default []
             */
            appLink: string[];
            /**
             * Allowed
             * @default []
             */
            allowed: string[];
            /**
             * Shortvideo
             * @default []
             */
            shortVideo: string[];
            /**
             * Singlevideo
             * @default []
             */
            singleVideo: string[];
            /**
             * Shortlink
             * @default []
             */
            shortLink: string[];
            /**
             * Messages
             * @default []
             */
            messages: string[];
            /** Feed */
            feed: string[];
        };
        /** Translations */
        Translations: {
            /** Ko */
            ko: string;
            /** Zh */
            zh: string;
        };
        /** ValidationIssue */
        ValidationIssue: {
            /** Path */
            path: string;
            /** Message */
            message: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_capabilities: {
        parameters: {
            query?: {
                version?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CapabilityConfig"];
                };
            };
            /** @description Not Modified */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_receipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Receipt"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
        };
    };
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["Body_login"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    /**
                     * @example {
                     *       "access_token": "eyJ0eXAiOiJKV1QiLCJhbGciOiJIUzI1NiJ9.eyJ1c2VyX2lkIjoiOTIyMWZmYzktNjQwZi00MzcyLTg2ZDMtY2U2NDJjYmE1NjAzIiwiYXVkIjoiZmFzdGFwaS11c2VyczphdXRoIiwiZXhwIjoxNTcxNTA0MTkzfQ.M10bjOe45I5Ncu_uXvOmVV8QxnL-nZfcH96U90JaocI",
                     *       "token_type": "bearer"
                     *     }
                     */
                    "application/json": components["schemas"]["BearerResponse"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorModel"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Missing token or inactive user. */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    forgot_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Body_forgot_password"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Body_reset_password"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorModel"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Too Many Requests */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_platform_file: {
        parameters: {
            query?: {
                version?: number | null;
            };
            header?: never;
            path: {
                platform_id: components["schemas"]["PlatformId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    diff_upload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_diff_upload"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DryRunResult"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_publications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PublicationSummary"][];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    publish_upload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_publish_upload"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PublicationSummary"];
                };
            };
            /** @description Bad Request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Conflict */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Request Entity Too Large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    restore_publication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                version: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PublicationSummary"];
                };
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Conflict */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
